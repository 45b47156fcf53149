import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import ProblemText from '../../components/feedback/ProblemText';
import Icon from '../../components/Icon';
import Page from '../../components/layout/Page';
import ScrollBody from '../../components/layout/ScrollBody';
import {useBreakpoints} from '../../hooks/useBreakpoints';
import {GAP} from '../../theme/sizes';
import {PINNED_GROWTH} from '../../theme/typography';
import type {SecretEntryProps} from './secretEntryProps';

type SecretPageProps = Pick<
  SecretEntryProps,
  'header' | 'title' | 'hint' | 'problem' | 'children'
> & {
  field: ReactNode;
  footer?: ReactNode;
};

const WIDEST = 440;

const SecretPage = ({
  header,
  title,
  field,
  problem,
  hint,
  footer,
  children,
}: SecretPageProps) => {
  const {isShort} = useBreakpoints();
  return (
    <Page header={header} footer={footer} maxWidth={WIDEST}>
      <ScrollBody>
        <View style={styles.column}>
          <View style={styles.heading}>
            {!isShort && <Icon name="lock-closed" size={52} />}
            <AppText
              type="title"
              role="heading"
              centered
              maxFontSizeMultiplier={isShort ? 1 : PINNED_GROWTH}>
              {title}
            </AppText>
          </View>
          {field}
          <View style={styles.messages}>
            <ProblemText problem={problem} centered />
            {hint !== undefined && (
              <AppText
                color="muted"
                centered
                maxFontSizeMultiplier={PINNED_GROWTH}>
                {hint}
              </AppText>
            )}
          </View>
          {children}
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

export default SecretPage;
