import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {useBreakpoints} from '../../hooks/useBreakpoints';
import type {Notation} from '../../rules/weights/weightText';
import AppText from '../AppText';
import BigWeight from './BigWeight';
import Ring from './Ring';

/** Children are drawn over the ring. */
type WeightRingProps = PropsWithChildren<{
  percent: number;
  title: string;
  kg: number;
  notation: Notation;
  caption: string;
}>;

const SIZE = 192;

/** The ring and its text grow only as far as a small phone's width allows. */
const MOST_GROWTH = 1.4;

const WeightRing = ({
  percent,
  title,
  kg,
  notation,
  caption,
  children,
}: WeightRingProps) => {
  const growth = useBreakpoints().hasLargeText ? MOST_GROWTH : 1;
  return (
    <Ring percent={percent} size={SIZE * growth}>
      <AppText type="heading" color="primary" maxFontSizeMultiplier={growth}>
        {title}
      </AppText>
      <BigWeight kg={kg} notation={notation} maxGrowth={growth} />
      <AppText
        type="caption"
        color="muted"
        centered
        maxFontSizeMultiplier={growth}
        style={styles.caption}>
        {caption}
      </AppText>
      {children}
    </Ring>
  );
};

const styles = StyleSheet.create({
  caption: {maxWidth: '66%'},
});

export default WeightRing;
