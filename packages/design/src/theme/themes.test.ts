import { getBranchTone, themes } from './themes';

const MIN_CONTRAST = 4.5;
const SURFACES = ['background', 'surface', 'surfaceRaised', 'codeBackground'];

// The formulas of WCAG 2.2 for relative luminance and contrast ratio.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(themes))('$name theme', ({ colors, tints }) => {
  const tones = Object.keys(tints);

  test.each(['textPrimary', 'textSecondary', 'textTertiary', ...tones])(
    '%s is readable on every surface',
    (name) => {
      const contrasts = SURFACES.map((surface) => getContrast(colors[name], colors[surface]));

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    },
  );

  test.each(tones)('a %s tint keeps its own colour and secondary text readable', (tone) => {
    expect(getContrast(colors[tone], tints[tone])).toBeGreaterThanOrEqual(MIN_CONTRAST);
    expect(getContrast(colors.textSecondary, tints[tone])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test('the label of a primary button is readable', () => {
    expect(getContrast(colors.onAccent, colors.accent)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});

test('branch tones repeat after six distinct ones', () => {
  const tones = [0, 1, 2, 3, 4, 5, 6].map(getBranchTone);

  expect(new Set(tones).size).toBe(6);
  expect(tones[6]).toBe(tones[0]);
});
