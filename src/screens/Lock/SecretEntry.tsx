import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Page from '../../components/Page';
import ProblemText from '../../components/ProblemText';
import ScrollBody from '../../components/ScrollBody';
import {useAnnouncement} from '../../components/useAnnouncement';
import {useRoom} from '../../contexts/useRoom';
import type {SecretShape} from '../../rules/locks/secret';
import {useAppSelector} from '../../store/hooks';
import {selectIsAway} from '../../store/lockSelectors';
import {GAP} from '../../theme/sizes';
import {PINNED_GROWTH} from '../../theme/typography';
import PasswordField from './PasswordField';
import PinDots from './PinDots';
import PinPad from './PinPad';
import type {BiometricOffer} from './useBiometricOffer';

/** Children go under the keys. With a `pinLength`, the last digit submits. */
type SecretEntryProps = PropsWithChildren<SecretShape> & {
  header: ReactNode;
  title: string;
  hint?: string;
  problem: string | null;
  disabled?: boolean;
  biometrics?: BiometricOffer;
  onSubmit: (text: string) => Promise<void> | void;
};

const SecretEntry = (props: SecretEntryProps) => {
  const {kind, pinLength, disabled, biometrics, hint} = props;
  const {isShort} = useRoom();
  useAnnouncement(
    disabled
      ? 'Too many tries. Wait 30 seconds.'
      : `${props.problem ?? ''} ${props.title}`,
  );
  const [text, setText] = useState('');
  // A typed secret isn't left for whoever brings the app back.
  if (useAppSelector(selectIsAway) && text !== '') {
    setText('');
  }

  const submit = async (typed: string): Promise<void> => {
    await props.onSubmit(typed);
    setText('');
  };

  const changePin = (pin: string): void => {
    setText(pin);
    if (pin.length === pinLength) {
      submit(pin);
    }
  };

  const controls = (
    <>
      {kind === 'pin' && <PinPad {...props} pin={text} onChange={changePin} />}
      {pinLength === null && (
        <Button
          label="Continue"
          disabled={disabled || text === ''}
          onPress={() => submit(text)}
        />
      )}
      {kind === 'password' && biometrics && (
        <Button
          look="link"
          label={`Use ${biometrics.method}`}
          disabled={disabled}
          onPress={biometrics.prompt}
        />
      )}
      {props.children}
    </>
  );

  // With the keyboard up, a password's buttons need to scroll with its field.
  return (
    <Page
      header={props.header}
      footer={kind === 'pin' && controls}
      maxWidth={440}>
      <ScrollBody>
        <View style={styles.column}>
          <View style={styles.heading}>
            {!isShort && <Icon name="lock-closed" size={52} />}
            <AppText
              type="title"
              role="heading"
              maxFontSizeMultiplier={isShort ? 1 : PINNED_GROWTH}
              centered>
              {props.title}
            </AppText>
          </View>
          {kind === 'pin' ? (
            <PinDots typed={text.length} pinLength={pinLength} />
          ) : (
            <PasswordField
              text={text}
              disabled={disabled}
              onChange={setText}
              onSubmit={submit}
            />
          )}
          <View style={styles.messages}>
            <ProblemText problem={props.problem} centered />
            {hint !== undefined && (
              <AppText
                color="muted"
                centered
                maxFontSizeMultiplier={PINNED_GROWTH}>
                {hint}
              </AppText>
            )}
          </View>
          {kind === 'password' && controls}
        </View>
      </ScrollBody>
    </Page>
  );
};

const styles = StyleSheet.create({
  column: {flexGrow: 1, justifyContent: 'center', gap: GAP},
  heading: {alignItems: 'center', gap: GAP},
  messages: {minHeight: 40},
});

export default SecretEntry;
