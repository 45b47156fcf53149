import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Tappable from '../../components/forms/Tappable';
import Card from '../../components/layout/Card';
import Row from '../../components/layout/Row';
import TitledText from '../../components/TitledText';
import {usePalette} from '../../contexts/ThemeContext';
import {useBreakpoints} from '../../hooks/useBreakpoints';

export type CardChoice = {
  /** Whether its detail is showing beside the list. */
  isChosen: boolean;
  onPress: () => void;
};

type SummaryCardProps = PropsWithChildren<
  CardChoice & {title: string; caption: string; chip: ReactNode}
>;

/** A white card in Home's list, which opens its subject. */
const SummaryCard = ({
  title,
  caption,
  chip,
  isChosen,
  onPress,
  children,
}: SummaryCardProps) => {
  const palette = usePalette();
  const borderColor = isChosen ? palette.primary : palette.card;
  return (
    <Tappable accessibilityState={{selected: isChosen}} onPress={onPress}>
      <Card style={[styles.card, {borderColor}]}>
        <Row spread={useBreakpoints().hasLargeText}>
          <TitledText type="heading" title={title} captions={[caption]} />
          {chip}
        </Row>
        {children}
      </Card>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  card: {gap: 10, borderWidth: 2, paddingHorizontal: 14},
});

export default SummaryCard;
