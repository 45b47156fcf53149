import {StyleSheet, View} from 'react-native';
import type {Choice} from '../../contexts/DialogContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {GAP, GUTTER} from '../../theme/sizes';
import Button from '../forms/Button';
import IconButton from '../forms/IconButton';
import Icon, {type IconName} from '../Icon';
import Card from '../layout/Card';
import TitledText from '../TitledText';

type NoticeProps = {
  icon: IconName;
  title: string;
  message?: string;
  /** A notice with a tone is read out when it appears. */
  tone?: 'caution' | 'bad';
  choices?: Choice[];
  onDismiss?: () => void;
};

const Notice = ({
  icon,
  title,
  message,
  tone,
  choices,
  onDismiss,
}: NoticeProps) => {
  useAnnouncement(tone && [title, message].join('. '));
  return (
    <Card fill={tone ? `${tone}Chip` : 'tintedCard'} style={styles.notice}>
      <Icon name={icon} color={tone} />
      <View style={styles.body}>
        <TitledText title={title} captions={[message]} />
        {choices && (
          <View style={styles.choices}>
            {choices.map(({label, onPress}) => (
              <Button key={label} label={label} look="link" onPress={onPress} />
            ))}
          </View>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton icon="close" label="Dismiss" onPress={onDismiss} />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  notice: {flexDirection: 'row', gap: GAP},
  body: {flex: 1, paddingTop: 2},
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: GUTTER,
    marginBottom: -10,
  },
  dismiss: {margin: -10},
});

export default Notice;
