import Tile from '../../components/Tile';
import {trendIcon} from '../../components/trendIcon';
import {useNotation} from '../../contexts/useNotation';
import {movementOf} from '../../rules/calendar';
import {approximately, weightAt} from '../../rules/photos';
import type {Photo} from '../../rules/records';
import {shownChangeKg} from '../../rules/weights';
import {differenceText, NO_FIGURE} from '../../rules/weightText';
import {useAppSelector} from '../../store/hooks';
import {selectWeighIns} from '../../store/selectors';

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
