import type {Picture} from '../fakes/FakeCamera';
import {exifDateOf} from './exifDate';
import {chooseFiles} from './userFiles';

const LONGEST_SIDE = 2048;

const jpegOf = (
  width: number,
  height: number,
  draw: (pen: CanvasRenderingContext2D) => void,
): Picture => {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const pen = canvas.getContext('2d');
  if (pen) {
    draw(pen);
  }
  const [, base64] = canvas.toDataURL('image/jpeg', 0.8).split(',');
  return {bytes: atob(base64), width, height};
};

/** Shrinks and re-encodes, as the phone's picker does. */
const pictureOf = async (file: File): Promise<Picture> => {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, LONGEST_SIDE / Math.max(image.width, image.height));
  const width = Math.round(image.width * scale);
  const height = Math.round(image.height * scale);
  return {
    ...jpegOf(width, height, pen => pen.drawImage(image, 0, 0, width, height)),
    exifDate: exifDateOf(await file.arrayBuffer()),
  };
};

export const choosePictures = async (): Promise<(Picture | null)[]> => {
  const files = await chooseFiles({accept: 'image/*', multiple: true});
  return Promise.all(files.map(file => pictureOf(file).catch(() => null)));
};

type Stroke = [color: string, width: number, path: string];

const SKIN = '#D9A884';
const SHIRT = '#4F86C6';
const TROUSERS = '#2F4A54';

const ROOM: Stroke[] = [
  ['#DCE8EC', 1400, 'M0 0H600'],
  ['#C4B39A', 320, 'M0 800H600'],
];

const POSES = {
  front: (build: number): Stroke[] => [
    [
      SKIN,
      42,
      `M240 240L${195 - 25 * build} 450M360 240L${405 + 25 * build} 450`,
    ],
    [TROUSERS, 62 + 16 * build, 'M266 470L258 720M334 470L342 720'],
    [SHIRT, 150 + 50 * build, 'M300 280V410'],
    [SKIN, 108, 'M300 115V130'],
  ],
  side: (build: number): Stroke[] => [
    [TROUSERS, 76 + 18 * build, 'M296 470V720'],
    [SHIRT, 112 + 24 * build, 'M296 256V430'],
    [SHIRT, 112 + 24 * build, `M296 256L${302 + 36 * build} 420`],
    [SKIN, 42, 'M290 250V460'],
    [SKIN, 108, 'M304 115V130'],
  ],
};

export type Pose = keyof typeof POSES;

/** A figure in a room, from slim at 0 to broad at 1. */
export const drawnPicture = (build: number, pose: Pose = 'front'): Picture =>
  jpegOf(600, 800, pen => {
    for (const [strokeStyle, lineWidth, path] of [
      ...ROOM,
      ...POSES[pose](build),
    ]) {
      Object.assign(pen, {strokeStyle, lineWidth, lineCap: 'round'});
      pen.stroke(new Path2D(path));
    }
  });
