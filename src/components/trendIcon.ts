import type {IconName} from './Icon';

export const trendIcon = (change: number): IconName => {
  if (change === 0) {
    return 'remove';
  }
  return change < 0 ? 'trending-down' : 'trending-up';
};
