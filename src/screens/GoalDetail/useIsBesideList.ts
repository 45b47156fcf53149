import {useRoute} from '@react-navigation/native';

/** On a tablet, a goal's detail is a pane of Home rather than a screen. */
export const useIsBesideList = (): boolean => useRoute().name === 'Home';
