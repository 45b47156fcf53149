import {useWindowDimensions} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

type Breakpoints = {
  width: number;
  isTablet: boolean;
  /** Too narrow, at the user's text size, for two fields side by side. */
  isCramped: boolean;
  isShort: boolean;
  hasLargeText: boolean;
};

/** How much space the app has now. It follows rotation and Split View. */
export const useBreakpoints = (): Breakpoints => {
  const {width, height} = useSafeAreaFrame();
  const {fontScale} = useWindowDimensions();
  return {
    width,
    isTablet: width >= 740 && height >= 500,
    isCramped: width / fontScale < 350,
    isShort: height / fontScale < 720,
    hasLargeText: fontScale > 1.25,
  };
};
