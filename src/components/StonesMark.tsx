import Svg, {Ellipse} from 'react-native-svg';
import {usePalette} from '../contexts/ThemeContext';

/** The shapes of assets/mark.svg, in the theme's colours. */
const StonesMark = () => {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={100} height={92}>
      <Ellipse cx={50} cy={74} rx={50} ry={17} fill={palette.primary} />
      <Ellipse cx={47} cy={40} rx={35} ry={14} fill={palette.primary} />
      <Ellipse cx={53} cy={12} rx={20} ry={11} fill={palette.topStone} />
    </Svg>
  );
};

export default StonesMark;
