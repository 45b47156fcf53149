export const FONTS = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
};

export const TYPE = {
  pad: {fontFamily: FONTS.bold, fontSize: 80},
  smallPad: {fontFamily: FONTS.bold, fontSize: 52},
  ring: {fontFamily: FONTS.bold, fontSize: 40},
  key: {fontFamily: FONTS.medium, fontSize: 26},
  title: {fontFamily: FONTS.bold, fontSize: 24},
  heading: {fontFamily: FONTS.bold, fontSize: 18},
  input: {fontFamily: FONTS.regular, fontSize: 17},
  figure: {fontFamily: FONTS.bold, fontSize: 16},
  label: {fontFamily: FONTS.medium, fontSize: 16},
  body: {fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22},
  option: {fontFamily: FONTS.medium, fontSize: 15},
  tag: {fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18},
};

export const CHART_LABEL_SIZE = 11;

/** How far text that can't scroll away may grow, so that it leaves room for what can. */
export const PINNED_GROWTH = 1.3;

export type TypeStyle = keyof typeof TYPE;
