import {avatarColors, darkColors, lightColors} from '@/theme/colors';

const MINIMUM_CONTRAST = 4.5;
const TONES = ['text', 'mutedText', 'link', 'negative', 'positive', 'gold'];
const SURFACES = ['background', 'card', 'control', 'selectedRow'];

/** WCAG 2 relative luminance of `#RRGGBB`. */
function calculateLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(color.slice(index, index + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors: [string, string]) {
  const luminances = colors.map(color => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each([
  ['dark', darkColors],
  ['light', lightColors],
])('every %s text colour is legible on every surface', (_name, colors) => {
  const failingPairs = TONES.flatMap(tone =>
    SURFACES.filter(
      surface =>
        calculateContrast(colors[tone], colors[surface]) < MINIMUM_CONTRAST,
    ).map(surface => `${tone} on ${surface}`),
  );

  expect(failingPairs).toEqual([]);
});

test.each([darkColors.primary, ...avatarColors])(
  'white text is legible on %s',
  fill => {
    expect(
      calculateContrast(darkColors.onPrimary, fill),
    ).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
  },
);
