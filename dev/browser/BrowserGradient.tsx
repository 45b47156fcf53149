import type {GradientProps} from '../../src/device/nativeViews';

const BrowserGradient = ({from, to}: GradientProps) => (
  <div
    className="gradient"
    style={{background: `linear-gradient(to bottom right, ${from}, ${to})`}}
  />
);

export default BrowserGradient;
