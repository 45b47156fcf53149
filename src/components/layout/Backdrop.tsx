import {useDevice} from '../../contexts/DeviceContext';
import {usePalette} from '../../contexts/ThemeContext';

const Backdrop = () => {
  const {Gradient} = useDevice();
  const palette = usePalette();
  return <Gradient from={palette.backdropStart} to={palette.backdropEnd} />;
};

export default Backdrop;
