import { FIXED_COLORS, getTheme } from '@/config/theme';
import { ACCENT_COLORS } from '@/domain/types';

const MIN_CONTRAST_RATIO = 4.5;

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/[0-9A-F]{2}/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(colorPair) {
  const luminances = colorPair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findLowContrastPairs(textColors, backgroundColors) {
  return textColors
    .flatMap((text) => backgroundColors.map((background) => [text, background]))
    .filter((colorPair) => getContrastRatio(colorPair) < MIN_CONTRAST_RATIO);
}

it('separates the two grays that surround the 4.5:1 threshold on white', () => {
  expect(findLowContrastPairs(['#767676', '#777777'], ['#FFFFFF'])).toEqual([
    ['#777777', '#FFFFFF'],
  ]);
});

describe.each(ACCENT_COLORS)('contrast with the %s accent', (accentColor) => {
  describe.each(['light', 'dark'])('in the %s scheme', (colorScheme) => {
    const { colors, tones, tasks } = getTheme(colorScheme, accentColor);
    const palettes = [...Object.values(tones), ...Object.values(tasks)];

    it('is sufficient for every text color on every page, card and backdrop circle', () => {
      const textColors = [colors.text, ...palettes.map(({ text }) => text)];
      const backgroundColors = [
        colors.background,
        colors.surface,
        colors.mutedSurface,
        colors.tintedSurface,
        colors.accentSoftFill,
        colors.backdropBlue,
        colors.backdropYellow,
        colors.backdropPurple,
      ];

      expect(findLowContrastPairs(textColors, backgroundColors)).toEqual([]);
    });

    it('is sufficient on the fill of every tone and task', () => {
      const pairs = palettes.flatMap(({ text, fill }) =>
        findLowContrastPairs([text, colors.text, colors.secondaryText], [fill])
      );

      expect(pairs).toEqual([]);
    });

    it('is sufficient on the highlight of selected text', () => {
      expect(findLowContrastPairs([colors.text], [colors.tintedBorder])).toEqual([]);
    });

    it('is sufficient on the accent fill', () => {
      expect(findLowContrastPairs([colors.onAccentFill], [colors.accentFill])).toEqual([]);
    });
  });

  it('is sufficient on the always-dark screens', () => {
    const { colors, tones } = getTheme('dark', accentColor);
    const textColors = [colors.text, ...Object.values(tones).map(({ text }) => text)];

    expect(
      findLowContrastPairs(textColors, [FIXED_COLORS.frame, FIXED_COLORS.photoViewer])
    ).toEqual([]);
  });
});
