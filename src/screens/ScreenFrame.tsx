import {useIsFocused} from '@react-navigation/native';
import type {PropsWithChildren} from 'react';
import DialogHost from '../components/DialogHost';
import {InFrontContext} from '../contexts/InFrontContext';

/** Wraps every screen in the stack. */
const ScreenFrame = ({children}: PropsWithChildren) => (
  <InFrontContext value={useIsFocused()}>
    <DialogHost>{children}</DialogHost>
  </InFrontContext>
);

export default ScreenFrame;
