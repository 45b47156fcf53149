import Tile from '../../components/Tile';
import {trendIcon} from '../../components/trendIcon';
import {useNotation} from '../../hooks/useNotation';
import {approximately, weightAt} from '../../rules/photos/photos';
import type {Photo} from '../../rules/records/records';
import {movementOf} from '../../rules/time/calendar';
import {shownChangeKg} from '../../rules/weights/weights';
import {differenceText, NO_FIGURE} from '../../rules/weights/weightText';
import {useAppSelector} from '../../store/hooks';
import {selectWeighIns} from '../../store/slices/weighIns';

type WeightChangeTileProps = {before: Photo; after: Photo};

const CAPTIONS = {down: 'lost', up: 'gained', level: 'change'};

const WeightChangeTile = ({before, after}: WeightChangeTileProps) => {
  const notation = useNotation();
  const weighIns = useAppSelector(selectWeighIns);
  const from = weightAt(before, weighIns);
  const to = weightAt(after, weighIns);
  if (!from || !to) {
    return (
      <Tile
        icon="scale-outline"
        value={NO_FIGURE}
        caption="no weight to compare"
      />
    );
  }
  const changeKg = shownChangeKg(from.kg, to.kg, notation.unit);
  return (
    <Tile
      icon={trendIcon(changeKg)}
      value={approximately(
        differenceText(changeKg, notation),
        from.isApproximate || to.isApproximate,
      )}
      caption={CAPTIONS[movementOf(changeKg)]}
    />
  );
};

export default WeightChangeTile;
