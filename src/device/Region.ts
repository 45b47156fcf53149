export type Region = {
  /** An ISO 3166 code, such as "GB". */
  country: string;
  decimalMark: '.' | ',';
  uses24Hours: boolean;
};
