import 'react-native-get-random-values';
import {v4} from 'uuid';
import type {Random} from '../device/Random';

/** Hermes has none of its own. The first import adds it, for uuid too. */
declare const crypto: {getRandomValues: (bytes: Uint8Array) => Uint8Array};

export const random: Random = {
  uuid: () => v4(),
  bytes: count => crypto.getRandomValues(new Uint8Array(count)),
};
