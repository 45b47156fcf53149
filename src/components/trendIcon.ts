import {movementOf, type Movement} from '../rules/time/calendar';
import type {IconName} from './Icon';

const ICONS: Record<Movement, IconName> = {
  down: 'trending-down',
  up: 'trending-up',
  level: 'remove',
};

export const trendIcon = (changeKg: number): IconName =>
  ICONS[movementOf(changeKg)];
