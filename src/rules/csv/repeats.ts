import type {WeighIn} from '../records/records';
import {repeatTest} from '../weighIns/repeats';
import type {ParsedWeighIn} from './readRows';

export const splitRepeats = (
  weighIns: ParsedWeighIn[],
  stored: WeighIn[],
): {fresh: ParsedWeighIn[]; repeats: ParsedWeighIn[]} => {
  const isRepeat = repeatTest(stored);
  const fresh: ParsedWeighIn[] = [];
  const repeats: ParsedWeighIn[] = [];
  weighIns.forEach(weighIn =>
    (isRepeat(weighIn, weighIn.hasTime) ? repeats : fresh).push(weighIn),
  );
  return {fresh, repeats};
};
