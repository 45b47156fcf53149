import type {Picture} from '../fakes/FakeCamera';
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
  return jpegOf(width, height, pen =>
    pen.drawImage(image, 0, 0, width, height),
  );
};

export const choosePictures = async (): Promise<Picture[]> => {
  const files = await chooseFiles({accept: 'image/*', multiple: true});
  return Promise.all(files.map(pictureOf));
};

/** A figure in a room, from slim at 0 to broad at 1. */
export const drawnPicture = (build: number): Picture =>
  jpegOf(600, 900, pen => {
    const stroke = (color: string, width: number, path: string): void => {
      Object.assign(pen, {
        strokeStyle: color,
        lineWidth: width,
        lineCap: 'round',
      });
      pen.stroke(new Path2D(path));
    };
    const reach = 105 + 25 * build;
    stroke('#DCE8EC', 1400, 'M0 0H600');
    stroke('#C4B39A', 400, 'M0 900H600');
    stroke(
      '#D9A884',
      42,
      `M240 290L${300 - reach} 500M360 290L${300 + reach} 500`,
    );
    stroke('#2F4A54', 62 + 16 * build, 'M266 520L258 790M334 520L342 790');
    stroke('#4F86C6', 150 + 50 * build, 'M300 330V460');
    stroke('#D9A884', 108, 'M300 165V180');
  });
