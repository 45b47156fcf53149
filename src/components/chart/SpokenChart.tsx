import {useState, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';

type SpokenChartProps = PropsWithChildren<{
  name: string;
  summary: string;
  onShift: (share: number) => void;
}>;

const ACTIONS = [
  {name: 'earlier', label: 'Earlier'},
  {name: 'later', label: 'Later'},
];

/** What a screen reader gets in place of the picture and its gestures. */
const SpokenChart = ({name, summary, onShift, children}: SpokenChartProps) => {
  const [hasActed, setHasActed] = useState(false);
  useAnnouncement(hasActed ? summary : null);
  return (
    <View
      accessible
      role="img"
      aria-label={`${name}, ${summary}`}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({nativeEvent}) => {
        setHasActed(true);
        onShift(nativeEvent.actionName === 'earlier' ? -1 : 1);
      }}>
      {children}
    </View>
  );
};

export default SpokenChart;
