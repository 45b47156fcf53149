import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type {GradientProps} from '../device/nativeViews';

const TOP_LEFT = {x: 0, y: 0};
const BOTTOM_RIGHT = {x: 1, y: 1};

/** It takes no children, which this native view can lay out wrongly. */
const Gradient = ({from, to}: GradientProps): ReactElement => (
  <LinearGradient
    colors={[from, to]}
    start={TOP_LEFT}
    end={BOTTOM_RIGHT}
    pointerEvents="none"
    style={StyleSheet.absoluteFill}
  />
);

export default Gradient;
