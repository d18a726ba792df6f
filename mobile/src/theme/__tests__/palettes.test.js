import { processColor } from 'react-native';

import { palettes } from '../palettes';

const MIN_TEXT_CONTRAST = 4.5;
const NEUTRAL_TEXT_ROLES = ['text', 'secondary', 'caption', 'accent'];
const TINTED_ROLES = ['caption', 'accent', 'lifeArea', 'kind', 'good', 'hard', 'error'];

/** Each case is a text role, and the layers between it and the page or sheet, bottom first. */
const TEXT_CASES = [
  ...['text', 'secondary', ...TINTED_ROLES].flatMap((role) => [
    [role, []],
    [role, ['card']],
    [role, ['field']],
  ]),
  // Chips and the chosen feeling.
  ...TINTED_ROLES.flatMap((role) => [
    [role, [`${role}Tint`]],
    [role, ['card', `${role}Tint`]],
  ]),
  // Chips on a selected entry or an unread share.
  ...['caption', 'accent', 'lifeArea', 'kind', 'good'].map((role) => [
    role,
    ['accentTint', `${role}Tint`],
  ]),
  // Notices, and accent and support cards.
  ...NEUTRAL_TEXT_ROLES.flatMap((role) =>
    ['accentTint', 'kindTint', 'captionTint', 'errorTint'].map((tint) => [role, [tint]]),
  ),
  ['secondary', ['card', 'errorTint']],
  ['accent', ['card', 'errorTint']],
  ['text', ['card', 'highlight']],
  ['caption', ['tabBar']],
  ['accent', ['tabBar', 'accentTint']],
];

/** Returns `[alpha, red, green, blue]`, each from 0 to 1. */
const parseColor = (color) =>
  [24, 16, 8, 0].map((shift) => ((processColor(color) >>> shift) & 0xff) / 0xff);

/** Returns the RGB channels of `layers` painted in order. */
function compositeLayers(layers) {
  return layers
    .map(parseColor)
    .reduce(
      (backdrop, [alpha, ...channels]) =>
        channels.map((channel, index) => alpha * channel + (1 - alpha) * backdrop[index]),
      [0, 0, 0],
    );
}

/** WCAG 2 relative luminance. */
function computeLuminance(layers) {
  const [red, green, blue] = compositeLayers(layers).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(textColor, layers) {
  const luminances = [computeLuminance([textColor]), computeLuminance(layers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('black on white has a contrast of 21', () => {
  expect(computeContrast('black', ['white'])).toBeCloseTo(21);
});

describe.each(Object.entries(palettes))('the %s palette', (_mode, colors) => {
  test.each(TEXT_CASES)('%s text keeps 4.5:1 on %j', (role, layerRoles) => {
    const layers = layerRoles.map((layerRole) => colors[layerRole]);
    const contrasts = [...colors.pageGradient, colors.sheet].map((base) =>
      computeContrast(colors[role], [base, ...layers]),
    );
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('onPrimary text keeps 4.5:1 on every fill', () => {
    const { primary, dangerFill, primaryGradient, avatarGradients, onPrimary } = colors;
    const fills = [primary, dangerFill, ...primaryGradient, ...avatarGradients.flat()];
    const contrasts = fills.map((fill) => computeContrast(onPrimary, [fill]));
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
