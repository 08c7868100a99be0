import { applyOpacity, colors, gradients, opacities } from './theme';

/** Returns the red, green and blue (0 to 255) and the alpha (0 to 1) of a hex or rgba() color. */
function parseColor(color) {
  if (color.startsWith('rgba')) {
    return color.match(/[\d.]+/g).map(Number);
  }
  const [red, green, blue, alpha = 255] = color.match(/\w\w/g).map((hex) => parseInt(hex, 16));
  return [red, green, blue, alpha / 255];
}

/** Returns the red, green and blue that result from drawing layers, bottom first. */
function compositeLayers(layers) {
  return layers
    .map(parseColor)
    .reduce(
      (below, [red, green, blue, alpha]) =>
        [red, green, blue].map((channel, index) => channel * alpha + below[index] * (1 - alpha)),
      [0, 0, 0],
    );
}

/** Returns the relative luminance that WCAG 2 defines. */
function calculateLuminance(layers) {
  const [red, green, blue] = compositeLayers(layers)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the lowest contrast of textColor on layers, over every stop of the screen gradient. */
function calculateMinContrast(textColor, layers) {
  const contrasts = gradients.screen.colors.map((stopColor) => {
    const background = calculateLuminance([stopColor, ...layers]) + 0.05;
    const text = calculateLuminance([stopColor, ...layers, textColor]) + 0.05;
    return Math.max(background / text, text / background);
  });
  return Math.min(...contrasts);
}

it.each(['text', 'secondaryText', 'errorText'])('%s reaches 4.5:1 on the bare gradient', (name) => {
  expect(calculateMinContrast(colors[name], [])).toBeGreaterThanOrEqual(4.5);
});

describe.each([
  ['card', ['text', 'secondaryText', 'placeholderText', 'profit', 'loss', 'info', 'warning']],
  ['sheet', ['text', 'secondaryText', 'accent']],
  ['toast', ['text']],
  ['tabBar', ['text', 'secondaryText']],
  ['tabBarOpaque', ['text', 'secondaryText']],
  ['chip', ['text']],
  ['secondaryButton', ['text']],
  ['accent', ['inverseText']],
  ['selected', ['inverseText']],
  ['loss', ['inverseText']],
  ['heatmapMin', ['text']],
  ['heatmapMid', ['text']],
  ['heatmapMax', ['text']],
  ['heatmapEmpty', ['secondaryText']],
])('on %s', (surfaceName, textNames) => {
  it.each(textNames)('%s reaches 4.5:1', (name) => {
    expect(calculateMinContrast(colors[name], [colors[surfaceName]])).toBeGreaterThanOrEqual(4.5);
  });
});

it.each(['grade1', 'grade2', 'grade3'])('%s reaches 4.5:1 on its badge in a card', (name) => {
  const layers = [colors.card, applyOpacity(colors[name], opacities.tint)];

  expect(calculateMinContrast(colors[name], layers)).toBeGreaterThanOrEqual(4.5);
});
