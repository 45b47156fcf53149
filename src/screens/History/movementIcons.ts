import type {IconName} from '../../components/Icon';
import type {Movement} from '../../rules/time/calendar';

export const MOVEMENT_ICONS: Record<Movement, IconName> = {
  down: 'caret-down',
  up: 'caret-up',
  level: 'remove',
};
