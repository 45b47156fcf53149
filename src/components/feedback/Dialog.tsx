import {ScrollView, StyleSheet, View} from 'react-native';
import type {Question} from '../../contexts/DialogContext';
import {usePalette} from '../../contexts/ThemeContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useBackButton} from '../../hooks/useBackButton';
import {GAP, GUTTER} from '../../theme/sizes';
import AppText from '../AppText';
import Button from '../forms/Button';
import Card from '../layout/Card';

type DialogProps = {question: Question; onClose: () => void};

const Dialog = ({question, onClose}: DialogProps) => {
  const {title, message, choices, cancelLabel = 'Cancel'} = question;
  const plainLook = choices.length === 1 ? 'primary' : 'tinted';
  useBackButton(onClose);
  useAnnouncement(title);
  return (
    <View
      role="dialog"
      accessibilityViewIsModal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[
        StyleSheet.absoluteFill,
        styles.center,
        {backgroundColor: usePalette().scrim},
      ]}>
      <Card style={styles.card}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <AppText type="heading" role="heading" centered>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText color="muted" centered>
              {message}
            </AppText>
          )}
          {choices.map(({label, isDestructive, onPress}) => (
            <Button
              key={label}
              label={label}
              look={isDestructive ? 'destructive' : plainLook}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
          <Button label={cancelLabel} look="link" onPress={onClose} />
        </ScrollView>
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  center: {alignItems: 'center', justifyContent: 'center', padding: GUTTER},
  card: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '85%',
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
  content: {gap: GAP, padding: GUTTER, paddingBottom: GAP},
});

export default Dialog;
