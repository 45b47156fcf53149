import {PALETTES} from '../../src/theme/palettes';

// axe can't judge text over a gradient, so the pairs are checked here.
const GROUNDS = ['backdropStart', 'backdropEnd', 'card', 'tintedCard'];
const GROUNDS_OF_INK = {
  text: [...GROUNDS, 'track', 'bar', 'mutedChip', 'cautionChip', 'badChip'],
  muted: [...GROUNDS, 'mutedChip', 'cautionChip', 'badChip'],
  primary: [...GROUNDS, 'cautionChip'],
  bad: [...GROUNDS, 'badChip'],
  caution: [...GROUNDS, 'cautionChip'],
  good: ['goodChip'],
  onPrimary: ['primary', 'bad'],
};

const luminance = hex => {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const contrast = (...colors) => {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
};

test.each(Object.keys(PALETTES))(
  'all text in the %s theme has a contrast of 4.5',
  name => {
    const palette = PALETTES[name];

    const tooFaint = Object.entries(GROUNDS_OF_INK).flatMap(([ink, grounds]) =>
      grounds
        .filter(ground => contrast(palette[ink], palette[ground]) < 4.5)
        .map(ground => `${ink} on ${ground}`),
    );

    expect(tooFaint).toEqual([]);
  },
);
