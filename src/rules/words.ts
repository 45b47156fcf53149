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

const MONTH_DAYS = 30.44;
const YEAR_DAYS = 365.25;

/** "today", "12 days ago", "5 months ago" or "2 years ago" */
export const ageText = (days: number): string => {
  if (days < 2 * MONTH_DAYS) {
    return days === 0 ? 'today' : `${counted(days, 'day')} ago`;
  }
  return days < 2 * YEAR_DAYS
    ? `${Math.round(days / MONTH_DAYS)} months ago`
    : `${Math.round(days / YEAR_DAYS)} years ago`;
};

/** What goes before a change: "−", "+" or nothing. */
export const signOf = (change: number): string =>
  ['−', '', '+'][Math.sign(change) + 1];

/** A number with only the decimals that it has: "0.25", "2". */
export const numberText = (value: number, decimalMark: string): string =>
  String(value).replace('.', decimalMark);
