import DateTimePicker from '@react-native-community/datetimepicker';
import {useState, type ReactElement} from 'react';
import {
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
} from 'react-native';
import type {Palette} from '../../theme/palettes';
import {CORNER, GAP, SHADOW, TOUCH_TARGET} from '../../theme/sizes';
import {TYPE} from '../../theme/typography';
import {pickerDatesOf, valueOfPicked, type Choice} from './pickerDates';

type IosCardProps = Choice & {
  label: string;
  palette: Palette;
  /** Null if the user chose nothing. */
  onClose: (chosen: number | null) => void;
};

/** The native picker sets its own width, so a narrower window scales it down. */
const CARD_WIDTH = 344;

const IosCard = ({
  mode,
  value,
  latest,
  label,
  palette,
  onClose,
}: IosCardProps): ReactElement => {
  const [chosen, setChosen] = useState<number | null>(null);
  const {width} = useWindowDimensions();
  const cardWidth = Math.min(CARD_WIDTH, width - GAP);
  const close = (): void => onClose(chosen);

  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={close}>
      <View
        accessibilityViewIsModal
        style={styles.screen}
        onAccessibilityEscape={close}>
        <Pressable
          accessible={false}
          testID="date-picker-scrim"
          onPress={close}
          style={[StyleSheet.absoluteFill, {backgroundColor: palette.scrim}]}
        />
        <View
          style={[
            styles.card,
            {width: cardWidth, backgroundColor: palette.card},
          ]}>
          <ScrollView
            alwaysBounceVertical={false}
            style={styles.scroller}
            contentContainerStyle={styles.content}>
            <Text
              accessibilityRole="header"
              style={[styles.heading, {color: palette.text}]}>
              {label}
            </Text>
            <DateTimePicker
              {...pickerDatesOf({mode, value: chosen ?? value, latest})}
              mode={mode}
              display={mode === 'date' ? 'inline' : 'spinner'}
              themeVariant={palette.isDark ? 'dark' : 'light'}
              accentColor={palette.primary}
              onValueChange={(_, picked) =>
                setChosen(valueOfPicked(mode, picked))
              }
              style={{transform: [{scale: cardWidth / CARD_WIDTH}]}}
            />
          </ScrollView>
          <Pressable
            accessibilityRole="button"
            onPress={close}
            style={({pressed}) => [
              styles.done,
              {backgroundColor: palette.primary},
              pressed && styles.pressed,
            ]}>
            <Text style={[TYPE.label, {color: palette.onPrimary}]}>Done</Text>
          </Pressable>
        </View>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  card: {maxHeight: '88%', borderRadius: CORNER, boxShadow: SHADOW},
  scroller: {flexGrow: 0},
  content: {alignItems: 'center'},
  heading: {...TYPE.heading, margin: GAP, marginBottom: 0, textAlign: 'center'},
  done: {
    minHeight: TOUCH_TARGET,
    margin: GAP,
    borderRadius: CORNER,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: {opacity: 0.6},
});

export default IosCard;
