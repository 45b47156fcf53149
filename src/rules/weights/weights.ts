export const UNITS = ['kg', 'lb', 'st'] as const;
export type Unit = (typeof UNITS)[number];

const KG_PER_POUND = 0.45359237;
export const POUNDS_PER_STONE = 14;
export const LIGHTEST_KG = 20;
export const HEAVIEST_KG = 400;

export const isValidWeight = (kg: number): boolean =>
  kg >= LIGHTEST_KG && kg <= HEAVIEST_KG;

/** A weight in kilograms for `kg`, and in pounds for both `lb` and `st`. */
export const amountOf = (kg: number, unit: Unit): number =>
  unit === 'kg' ? kg : kg / KG_PER_POUND;

/** The reverse of `amountOf`. */
export const kgOf = (amount: number, unit: Unit): number =>
  unit === 'kg' ? amount : amount * KG_PER_POUND;

export const kgOfStone = (stone: number, pounds: number): number =>
  kgOf(stone * POUNDS_PER_STONE + pounds, 'lb');

/** Lets a half that binary stores as 0.04999… round up like any other half. */
const FLOAT_SLACK = 1e-7;

/**
 * The number that the user sees, in whole tenths of a kilogram or pound. Every
 * weight that is shown or compared is rounded here and nowhere else.
 */
export const shownTenths = (kg: number, unit: Unit): number =>
  Math.round(amountOf(kg, unit) * 10 + FLOAT_SLACK);

export const kgOfTenths = (tenths: number, unit: Unit): number =>
  kgOf(tenths / 10, unit);

/** `toKg − fromKg` between the numbers shown, so that figures add up on screen. */
export const shownChangeKg = (
  fromKg: number,
  toKg: number,
  unit: Unit,
): number =>
  kgOfTenths(shownTenths(toKg, unit) - shownTenths(fromKg, unit), unit);

export const stoneAndPounds = (kg: number): {stone: number; pounds: number} => {
  const tenths = shownTenths(kg, 'st');
  const tenthsPerStone = POUNDS_PER_STONE * 10;
  return {
    stone: Math.floor(tenths / tenthsPerStone),
    pounds: (tenths % tenthsPerStone) / 10,
  };
};

const POUND_COUNTRIES = ['US', 'CA', 'PR', 'LR', 'MM'];
const STONE_COUNTRIES = ['GB', 'IE'];

/** The unit that people in a country usually weigh themselves in. */
export const usualUnitIn = (country: string): Unit => {
  if (STONE_COUNTRIES.includes(country)) {
    return 'st';
  }
  return POUND_COUNTRIES.includes(country) ? 'lb' : 'kg';
};
