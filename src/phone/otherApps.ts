import {Linking} from 'react-native';

export const openAppSettings = (): void => {
  // The words beside each link also say where to go, so a failure needs none.
  Linking.openSettings().catch(() => {});
};

/** Falls back on this app's settings if the phone has no app for the link. */
export const openOtherApp = (link: string): void => {
  Linking.openURL(link).catch(openAppSettings);
};
