import type {Unit} from '../../weights/weights';

/** Some exports count in grams, which the app itself never shows. */
export type FileUnit = Unit | 'g';

const anyOf = (...lines: string[]): RegExp =>
  new RegExp(`(?:^| )(?:${lines.join('|')})s?(?= |$)`);

const onlyOf = (...lines: string[]): RegExp =>
  new RegExp(`^(?:(?:${lines.join('|')})s?(?: |$))+$`);

const UNIT_WORDS: [FileUnit, string[]][] = [
  ['st', ['st', 'stone']],
  ['kg', ['kg', 'kilo', 'kilogram', 'kilogramme', 'кг']],
  ['lb', ['lb', 'pound']],
  ['g', ['g', 'gram']],
];

export const UNIT = UNIT_WORDS.flatMap(([, words]) => words).join('|');
const WEIGHT =
  'weight|bodyweight|weigh in|wt|body mass|' +
  'gewicht|poids|peso|vikt|vekt|vægt|paino|waga|вес|体重|체중';
const DATE = 'date|datetime|day|timestamp|when|datum|fecha|dato|дата|日付|日期';
const TIME = 'time|clock|zeit|uhrzeit|heure|hora|ora|tijd|tid';
const FILLER = 'body|mass|in|and|my|actual|scale|value';
export const WEEKDAY =
  '(?:mon|tues?|wednes|wed|thurs?|thu|fri|satur|sat|sun)(?:day)?';
export const MONTH =
  'jan(?:uary?)?|feb(?:ruary?|r)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|' +
  'aug(?:ust)?|sep(?:tember|t)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?';

/** What a heading or a label can say, as patterns over its words. */
const MEANINGS = {
  date: anyOf(DATE, TIME),
  dateAlone: onlyOf(DATE, TIME, 'start (?:date|time)|of measurement'),
  time: anyOf(TIME),
  timeAlone: onlyOf(
    TIME,
    'of|day|measurement|start|local|utc|weigh|in|h|hh|mm|ss',
    'weighed|measured|recorded|logged|taken|gmt|bst|ces?t|[ecmp][sd]t',
  ),
  /** A date or time other than that of the weigh-in. */
  otherDate: anyOf(
    'birth|birthday|dob|goal|target|end|created?|updated?|modified|creation',
    'export|exported|sync|synced|sleep|bed|wake',
  ),
  utc: anyOf('utc|gmt'),
  offset: anyOf('offset|zone|timezone|tz'),
  weightAlone: onlyOf(WEIGHT, UNIT, FILLER, 'morning|evening|[ap]m'),
  weight: anyOf(WEIGHT),
  unitAlone: onlyOf(UNIT),
  value: onlyOf(UNIT, 'value|amount|qty|quantity|reading|recorded|mass'),
  /** A figure that is not the day's body weight, even with "weight" in its name. */
  otherMeasure: anyOf(
    'goal|target|ideal|standard|plan|planned|start|starting|initial|previous',
    'change|diff|difference|delta|loss|lost|gain|gained|to go|to lose|remaining',
    'trend|moving|rolling|smoothed|predicted|projected|forecast|expected|control',
    '(?:day|week|weekly) (?:average|avg)',
    'min|max|minimum|maximum|fat|lean|muscle|bone|water|protein|bmi|index|%',
    'height|waist|hip|chest|cm|age|step|distance|calorie|kcal|energy|minute',
    'rate|pulse|bpm|pressure|systolic|diastolic|glucose|score|id|rep',
  ),
  /** "Weight in kg" or "Units: lbs", unlike "Dropping the pounds". */
  unitStatement: onlyOf(WEIGHT, UNIT, DATE, TIME, 'unit|all|are|in|log|note'),
  summary: anyOf('average|avg|mean|total|lowest|highest|goal|target'),
  deleted: onlyOf('(?:is )?(?:deleted|removed)(?: at| on)?'),
  /** "Mon", "Tuesday (kg)" or "Jan weight". */
  period: onlyOf(
    `(?:weight )?(?:${WEEKDAY}|${MONTH})(?: (?:${WEIGHT}|kg|lbs?|st|[ap]m))*`,
  ),
  unit: onlyOf('(?:weight )?unit|unit of measure|uom|einheit'),
  kind: anyOf('type|metric|measure|measurement|parameter|key'),
  note: anyOf(
    'note|comment|remark|memo|description|^log$',
    'notiz|notizen|kommentar|bemerkung|commentaire|nota|comentario|opmerking',
  ),
  person: onlyOf(
    'person|people|user|username|member|family|profile|name|nickname|who',
    'first|full|account|owner|patient|client|(?:user|member|profile|person) id',
    'participant|athlete|subject|player|student|child',
    'userid|benutzer|utilisateur|usuario|nom|nombre|naam',
  ),
  year: onlyOf('year|yr|jahr|année|año'),
  weekday: onlyOf(WEEKDAY),
};

export type Meaning = keyof typeof MEANINGS;

const LONGEST_LABEL = 120;
const NAMESPACE = /^(?:[a-z_]+\.){3,}/;
const WORD = /[a-z\u00DF-\u1FFF\u3040-\uD7AF]+|%/g;

/** "bodyWeight_KG" gives "body weight kg", and "com.maker.weight.time" gives "time". */
const wordsOf = (text: string): string =>
  text
    .slice(0, LONGEST_LABEL)
    .replace(NAMESPACE, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .match(WORD)
    ?.join(' ') ?? '';

export const says = (text: string, meaning: Meaning): boolean =>
  MEANINGS[meaning].test(wordsOf(text));

export const namesWeightAlone = (text: string): boolean =>
  says(text, 'weight') && says(text, 'weightAlone');

export const namesBodyWeight = (text: string): boolean =>
  says(text, 'weight') && !says(text, 'otherMeasure');

/** The unit that a single word names. Quick enough to call for every row. */
export const unitOfWord = (text: string): FileUnit | undefined => {
  const word = text.toLowerCase();
  const singular = word.endsWith('s') ? word.slice(0, -1) : word;
  return UNIT_WORDS.find(entry => entry[1].includes(singular))?.[0];
};

/** In "1st weigh-in" or "Weight, from 200 lb", the letters belong to the number. */
const QUANTITY = /\d[ -]?(?:kg|kilo|lb|pound|st)[a-z]*/gi;

export const unitsNamedIn = (text: string): FileUnit[] =>
  wordsOf(text.replace(QUANTITY, ''))
    .split(' ')
    .flatMap(word => unitOfWord(word) ?? []);
