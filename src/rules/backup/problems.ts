// What is wrong with a file, where more than one check can find it.

export const FOREIGN = 'It isn’t a Weighstone backup.';
export const CUT_SHORT = 'It is cut short or damaged. Try another copy.';
export const DAMAGED_PHOTO = 'One of its photos is damaged.';
