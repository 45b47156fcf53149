import {sum} from '../numbers';

export type Size = {width: number; height: number};

/** Bodies are easier to compare side by side, so stacking must show this many times the area. */
const WORTH_STACKING = 1.5;

/** The largest that a whole picture can be in a frame. */
export const fittedSize = (picture: Size, frame: Size): Size => {
  const scale = Math.min(
    frame.width / picture.width,
    frame.height / picture.height,
  );
  return {width: picture.width * scale, height: picture.height * scale};
};

/** Whether two pictures, each over a caption, are better one above the other. Wide ones on an upright screen are. */
export const shouldStack = (
  pictures: Size[],
  room: Size,
  captionHeight: number,
): boolean => {
  const areaIn = (width: number, height: number): number => {
    const frame = {width, height: Math.max(0, height - captionHeight)};
    const sizes = pictures.map(picture => fittedSize(picture, frame));
    return sum(sizes.map(size => size.width * size.height));
  };
  const stacked = areaIn(room.width, room.height / 2);
  const sideBySide = areaIn(room.width / 2, room.height);
  return stacked > sideBySide * WORTH_STACKING;
};
