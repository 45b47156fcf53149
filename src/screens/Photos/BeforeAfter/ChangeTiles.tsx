import Tile, {type TileContent} from '../../../components/Tile';
import {trendIcon} from '../../../components/trendIcon';
import {useNotation} from '../../../hooks/useNotation';
import {lengthText, shownChangeCm} from '../../../rules/body/lengths';
import {hasDate} from '../../../rules/photos/photoDates';
import {
  approximately,
  type PhotoWaist,
  type PhotoWeight,
} from '../../../rules/photos/photoFigures';
import type {Photo} from '../../../rules/records/records';
import {movementOf} from '../../../rules/time/calendar';
import {dayOf} from '../../../rules/time/days';
import {shownChangeKg} from '../../../rules/weights/weights';
import {
  differenceText,
  NO_FIGURE,
  type Notation,
} from '../../../rules/weights/weightText';
import {counted} from '../../../rules/words';
import {useAppSelector} from '../../../store/hooks';
import {selectHasWaists} from '../../../store/slices/photos';
import {usePhotoWeight} from '../usePhotoWeight';
import {usePhotoWaist} from './usePhotoWaist';

type ChangeTilesProps = {before: Photo; after: Photo};

const WEIGHT_CAPTIONS = {down: 'lost', up: 'gained', level: 'change'};
const WAIST_CAPTIONS = {
  down: 'off the waist',
  up: 'on the waist',
  level: 'waist change',
};

const weightChange = (
  from: PhotoWeight | null,
  to: PhotoWeight | null,
  notation: Notation,
): TileContent => {
  if (!from || !to) {
    return {icon: 'scale-outline', value: NO_FIGURE, caption: 'not weighed'};
  }
  const changeKg = shownChangeKg(from.kg, to.kg, notation.unit);
  return {
    icon: trendIcon(changeKg),
    value: approximately(differenceText(changeKg, notation), from, to),
    caption: WEIGHT_CAPTIONS[movementOf(changeKg)],
  };
};

const daysApart = (from: Photo, to: Photo): TileContent =>
  hasDate(from) && hasDate(to)
    ? {
        icon: 'calendar',
        value: counted(dayOf(to) - dayOf(from), 'day'),
        caption: 'apart',
      }
    : {icon: 'calendar', value: NO_FIGURE, caption: 'no date'};

const waistChange = (
  from: PhotoWaist | null,
  to: PhotoWaist | null,
  notation: Notation,
): TileContent => {
  if (!from || !to) {
    return {icon: 'body', value: NO_FIGURE, caption: 'not measured'};
  }
  const changeCm = shownChangeCm(from.cm, to.cm, notation.unit);
  return {
    icon: 'body',
    value: approximately(lengthText(changeCm, notation), from, to),
    caption: WAIST_CAPTIONS[movementOf(changeCm)],
  };
};

const ChangeTiles = ({before, after}: ChangeTilesProps) => {
  const notation = useNotation();
  const hasWaists = useAppSelector(selectHasWaists);
  const weight = weightChange(
    usePhotoWeight(before),
    usePhotoWeight(after),
    notation,
  );
  const waist = waistChange(
    usePhotoWaist(before),
    usePhotoWaist(after),
    notation,
  );
  return (
    <>
      <Tile isPinned {...weight} />
      <Tile isPinned {...daysApart(before, after)} />
      {hasWaists && <Tile isPinned {...waist} />}
    </>
  );
};

export default ChangeTiles;
