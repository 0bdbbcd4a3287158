import { avatarColors, brandColors, themes, type ColorName } from '@/shared/design/tokens';

const MIN_TEXT_CONTRAST = 4.5;

function parseChannels(hexColor: string) {
  return (hexColor.match(/\w\w/g) ?? []).map((channel) => parseInt(channel, 16) / 255);
}

// https://www.w3.org/TR/WCAG22/#dfn-relative-luminance
function getLuminance(hexColor: string) {
  const [red, green, blue] = parseChannels(hexColor).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function compositeBlackOnWhite(translucentBlack: string) {
  const alpha = parseChannels(translucentBlack)[3];
  return `#${Math.round(255 * (1 - alpha))
    .toString(16)
    .padStart(2, '0')
    .repeat(3)}`;
}

const fillsByTextColor: Partial<Record<ColorName, ColorName[]>> = {
  textPrimary: ['background', 'surface', 'primaryContainer', 'errorContainer', 'segmentThumb'],
  textSecondary: ['background', 'surface', 'primaryContainer', 'border'],
  primary: ['background', 'surface', 'primaryContainer'],
  success: ['background', 'surface'],
  error: ['background', 'surface', 'errorContainer'],
  background: ['textPrimary'],
  onPrimary: ['primary'],
  onError: ['error'],
  onMedal: ['gold', 'silver', 'bronze'],
  onPhoto: ['photoBackground'],
};

const colorPairs = Object.entries(fillsByTextColor).flatMap(([textColor, fills]) =>
  fills.map((fill) => [textColor, fill]),
);

test('the contrast ratio matches the WCAG reference values', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.values(themes))('text contrast in the $scheme theme', ({ scheme, colors }) => {
  test.each(colorPairs)('%s on %s', (textColor, fill) => {
    expect(getContrastRatio(colors[textColor], colors[fill])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(avatarColors)('onAvatar on %s', (fill) => {
    expect(getContrastRatio(colors.onAvatar, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(Object.keys(brandColors))('the %s sign-in button', (brand) => {
    const { text, background } = brandColors[brand][scheme];

    expect(getContrastRatio(text, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('onPhoto on photoOverlay above a white photo', () => {
    const fill = compositeBlackOnWhite(colors.photoOverlay);

    expect(getContrastRatio(colors.onPhoto, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
