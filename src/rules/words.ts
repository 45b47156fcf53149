/** "1 weigh-in", "41 weigh-ins" */
export const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

const UNIT_WORDS: Record<string, string> = {
  kg: 'kilograms',
  lb: 'pounds',
  st: 'stone',
};

/** Text as a screen reader should say it: "12 stone 3.4 pounds". */
export const spoken = (text: string): string =>
  text
    .replace(
      /(\d) (kg|lb|st)\b/g,
      (_, digit: string, unit: string) => `${digit} ${UNIT_WORDS[unit]}`,
    )
    .replace(/\/wk\b/g, ' a week');

/** "a, b and c" */
export const listed = (phrases: string[]): string =>
  [phrases.slice(0, -1).join(', '), phrases.at(-1)]
    .filter(Boolean)
    .join(' and ');
