import {Dimensions} from 'react-native';

export const resizeWindow = (width, height, fontScale = 1) =>
  Dimensions.set({window: {width, height, scale: 3, fontScale}});
