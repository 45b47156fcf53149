import {typedNumber} from '../weights/weightEntry';
import {oneDecimal, type Notation} from '../weights/weightText';
import {numberText} from '../words';
import {CM_PER_INCH} from './lengths';

export type HeightUnit = 'cm' | 'ft';

/** A height as it is being typed. `main` is centimetres or whole feet. */
export type HeightEntry = {
  unit: HeightUnit;
  main: string;
  inches: string;
  /** The unrounded height that filled the text in, until the user types over it. */
  exactCm: number | null;
};

const INCHES_PER_FOOT = 12;
const SHORTEST_CM = 90;
const TALLEST_CM = 250;
const LOWEST_HEALTHY_BMI = 18.5;

export const HEIGHT_RULES: Record<HeightUnit, string> = {
  cm: `Enter a height between ${SHORTEST_CM} and ${TALLEST_CM} cm`,
  ft: 'Enter 3 ft to 8 ft 2 in, with inches below 12',
};

export const isValidHeight = (cm: number): boolean =>
  cm >= SHORTEST_CM && cm <= TALLEST_CM;

export const heightUnitFor = ({unit}: Notation): HeightUnit =>
  unit === 'kg' ? 'cm' : 'ft';

export const heightEntryOf = (
  cm: number | null,
  unit: HeightUnit,
  decimalMark: string,
): HeightEntry => {
  const text = (value: number): string => numberText(value, decimalMark);
  if (cm === null || unit === 'cm') {
    return {
      unit,
      main: cm === null ? '' : text(Math.round(cm * 100) / 100),
      inches: '',
      exactCm: cm,
    };
  }
  const tenths = Math.round((cm / CM_PER_INCH) * 10);
  const tenthsPerFoot = INCHES_PER_FOOT * 10;
  return {
    unit,
    main: String(Math.floor(tenths / tenthsPerFoot)),
    inches: text((tenths % tenthsPerFoot) / 10),
    exactCm: cm,
  };
};

const cmOfFeet = (feet: number, inches: number): number =>
  Number.isInteger(feet) && inches < INCHES_PER_FOOT
    ? (feet * INCHES_PER_FOOT + inches) * CM_PER_INCH
    : NaN;

/** In centimetres. Null unless it is a valid height. */
export const parseHeight = ({
  unit,
  main,
  inches,
  exactCm,
}: HeightEntry): number | null => {
  const cm =
    unit === 'cm'
      ? typedNumber(main, 2)
      : cmOfFeet(typedNumber(main), typedNumber(inches.trim() || '0', 2));
  return exactCm ?? (isValidHeight(cm) ? cm : null);
};

export const heightText = (cm: number, notation: Notation): string => {
  const {unit, main, inches} = heightEntryOf(
    cm,
    heightUnitFor(notation),
    notation.decimalMark,
  );
  return unit === 'cm' ? `${main} cm` : `${main} ft ${inches} in`;
};

/** To one decimal place, so that what is judged is what is shown. */
const bodyMassIndex = (kg: number, cm: number): number =>
  Math.round((kg / (cm / 100) ** 2) * 10) / 10;

export const bmiText = (kg: number, cm: number, decimalMark: string): string =>
  oneDecimal(bodyMassIndex(kg, cm), decimalMark);

export const isUnderweight = (kg: number, cm: number): boolean =>
  bodyMassIndex(kg, cm) < LOWEST_HEALTHY_BMI;
