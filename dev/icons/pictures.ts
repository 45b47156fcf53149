import type {PALETTES} from '../../src/theme/palettes';

/** A square PNG. Its path starts at the project's root, and its sizes are in pixels. */
export type Picture = {
  path: string;
  side: number;
  /** Zero leaves the mark out. */
  markWidth: number;
  theme: keyof typeof PALETTES;
  /** On the backdrop, on nothing, or as a white shape on nothing. */
  finish: 'backdrop' | 'clear' | 'silhouette';
};

const IOS_IMAGES = 'ios/Weighstone/Images.xcassets';
const IOS_SCALES = [2, 3];
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

/** In points, and the same on both platforms. */
const LAUNCH_MARK_WIDTH = 120;

const scaled = (scale: number, picture: Picture): Picture => ({
  ...picture,
  side: picture.side * scale,
  markWidth: picture.markWidth * scale,
});

const iosPictures = (theme: keyof typeof PALETTES): Picture[] => [
  {
    path: `${IOS_IMAGES}/AppIcon.appiconset/${theme}.png`,
    side: 1024,
    markWidth: 660,
    theme,
    finish: 'backdrop',
  },
  {
    path: `${IOS_IMAGES}/Backdrop.imageset/${theme}.png`,
    side: 256,
    markWidth: 0,
    theme,
    finish: 'backdrop',
  },
  ...IOS_SCALES.map(scale =>
    scaled(scale, {
      path: `${IOS_IMAGES}/LaunchMark.imageset/${theme}@${scale}x.png`,
      side: LAUNCH_MARK_WIDTH,
      markWidth: LAUNCH_MARK_WIDTH,
      theme,
      finish: 'clear',
    }),
  ),
];

/** Android 12's splash takes a 288 dp picture and shows its middle 192 dp circle. */
const androidLaunchMark = (
  folder: string,
  theme: keyof typeof PALETTES,
): Picture => ({
  path: `${ANDROID_RESOURCES}/${folder}/launch_mark.png`,
  side: 288,
  markWidth: LAUNCH_MARK_WIDTH,
  theme,
  finish: 'clear',
});

const androidPicturesInDp = (density: string): Picture[] => [
  {
    path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_background.png`,
    side: 108,
    markWidth: 0,
    theme: 'light',
    finish: 'backdrop',
  },
  {
    path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
    side: 108,
    // Launchers may crop all but the middle 66 dp circle.
    markWidth: 42,
    theme: 'light',
    finish: 'clear',
  },
  {
    path: `${ANDROID_RESOURCES}/drawable-${density}/ic_notification.png`,
    side: 24,
    markWidth: 22,
    theme: 'light',
    finish: 'silhouette',
  },
  androidLaunchMark(`drawable-${density}`, 'light'),
  androidLaunchMark(`drawable-night-${density}`, 'dark'),
];

export const PICTURES: Picture[] = [
  ...iosPictures('light'),
  ...iosPictures('dark'),
  ...Object.entries(ANDROID_SCALES).flatMap(([density, scale]) =>
    androidPicturesInDp(density).map(picture => scaled(scale, picture)),
  ),
];
