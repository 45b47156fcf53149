import {Platform} from 'react-native';
import {FONTS} from '../../theme/typography';

/** On Android, svg loads an asset font anew for each label on each frame, and the system's is Roboto anyway. */
export const LABEL_FONT = Platform.OS === 'android' ? undefined : FONTS.regular;
