import {StyleSheet, View} from 'react-native';
import {useBreakpoints} from '../../hooks/useBreakpoints';
import type {ChartFigure} from '../../rules/chart/spanFigures';
import Figure from '../Figure';

export type ChartFiguresProps = {
  figures: ChartFigure[];
  /** For values as long as "12 st 3.4 lb", of which a phone fits two abreast. */
  hasLongFigures?: boolean;
};

/** Equal columns, so that nothing jumps as the values change under a drag. */
const ChartFigures = ({figures, hasLongFigures}: ChartFiguresProps) => {
  const {isCramped, isTablet} = useBreakpoints();
  const columns =
    isCramped || (hasLongFigures && !isTablet) ? 2 : figures.length;
  return (
    <View style={styles.figures}>
      {figures.map((figure, index) => (
        <View key={index} style={{width: `${Math.floor(100 / columns)}%`}}>
          <Figure centered {...figure} />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: 4,
  },
});

export default ChartFigures;
