import { darkAvatarColors, darkColors, lightAvatarColors, lightColors, typography } from './tokens';

const AA_TEXT_RATIO = 4.5;
const AA_GRAPHIC_RATIO = 3;

const ALERT_TONES = ['success', 'warning', 'error', 'info'];
const ROW_TEXT_COLORS = ['onSurface', 'onSurfaceVariant', 'link', 'neutral', ...ALERT_TONES];

const TEXT_COLORS_BY_BACKGROUND = {
  background: [...ROW_TEXT_COLORS, 'onSurfaceMuted'],
  surface: [...ROW_TEXT_COLORS, 'onSurfaceMuted'],
  surfaceVariant: ROW_TEXT_COLORS,
  surfaceRaised: ['onSurface'],
  primaryContainer: ROW_TEXT_COLORS,
  primary: ['onPrimary'],
  destructive: ['onPrimary'],
  inverseSurface: ['inverseOnSurface'],
  signaturePaper: ['signatureInk', 'signatureCaption'],
  ...Object.fromEntries(ALERT_TONES.map(name => [`${name}Container`, [name, 'link']])),
};

const TEXT_PAIRS = Object.entries(TEXT_COLORS_BY_BACKGROUND).flatMap(([background, textColors]) =>
  textColors.map(text => ({ text, background })),
);

/** WCAG 2 relative luminance of a #RRGGBB color. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexDigits => {
    const value = parseInt(hexDigits, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors, lightAvatarColors],
  ['dark', darkColors, darkAvatarColors],
])('%s theme', (themeName, colors, avatarColors) => {
  test('every text color meets AA on its backgrounds', () => {
    const failingPairs = TEXT_PAIRS.filter(
      ({ text, background }) =>
        calculateContrastRatio(colors[text], colors[background]) < AA_TEXT_RATIO,
    );

    expect(failingPairs).toEqual([]);
  });

  test('avatar initials meet AA', () => {
    const ratios = avatarColors.map(({ text, background }) =>
      calculateContrastRatio(text, background),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(AA_TEXT_RATIO);
  });

  test.each(['surface', 'background'])('the input outline meets AA on %s', background => {
    expect(calculateContrastRatio(colors.outline, colors[background])).toBeGreaterThanOrEqual(
      AA_GRAPHIC_RATIO,
    );
  });
});

test.each(Object.entries(typography))('%s selects its weight by font family', (variant, style) => {
  expect(style.fontFamily).toMatch(/^Inter-(Regular|Medium|SemiBold|Bold)$/);
  expect(style.fontWeight).toBeUndefined();
});
