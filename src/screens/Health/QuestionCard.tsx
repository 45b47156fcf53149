import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/forms/Button';
import Icon, {type IconName} from '../../components/Icon';
import Card from '../../components/layout/Card';
import Columns from '../../components/layout/Columns';
import Row from '../../components/layout/Row';
import type {Choice} from '../../contexts/DialogContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useBreakpoints} from '../../hooks/useBreakpoints';
import {CARD_PADDING, GAP} from '../../theme/sizes';

type QuestionCardProps = PropsWithChildren<{
  icon: IconName;
  title: string;
  /** What is being asked about. */
  subject?: string;
  message: string;
  /** They look alike, since the app can't tell which is right. */
  choices: Choice[];
}>;

const QuestionCard = ({
  icon,
  title,
  subject,
  message,
  choices,
  children,
}: QuestionCardProps) => {
  const {hasLargeText} = useBreakpoints();
  // It can appear behind the lock, so no weight is read out.
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <Row style={styles.question}>
        <Icon name={icon} />
        <View style={styles.words}>
          <AppText type="heading">{title}</AppText>
          {subject !== undefined && <AppText type="label">{subject}</AppText>}
          <AppText type="caption" color="muted">
            {message}
          </AppText>
        </View>
      </Row>
      <Columns stacked={hasLargeText || choices.length > 2}>
        {choices.map(({label, onPress}) => (
          <Button key={label} look="tinted" label={label} onPress={onPress} />
        ))}
      </Columns>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: GAP, paddingVertical: CARD_PADDING},
  question: {alignItems: 'flex-start'},
  words: {flex: 1, gap: 4},
});

export default QuestionCard;
