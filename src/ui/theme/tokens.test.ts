import { describe, expect, test } from 'vitest';

import { getTranslucentColor, THEMES } from './tokens';

const TONES = ['ink', 'muted', 'accent', 'moneyIn', 'dueSoon', 'late'];
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

function parseColor(hex) {
  return hex.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);
}

/** Composites `layers`, the topmost first. */
function flattenLayers(layers) {
  return layers
    .map(parseColor)
    .reduceRight((below, [red, green, blue, alpha = 1]) =>
      [red, green, blue].map((channel, index) => channel * alpha + below[index] * (1 - alpha)),
    );
}

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(channels) {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, ...backgroundLayers) {
  const luminances = [[foreground], backgroundLayers].map(
    (layers) => getLuminance(flattenLayers(layers)) + 0.05,
  );
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(Object.entries(THEMES))('the %s theme', (_name, { colors, seriesColors }) => {
  test.each(TONES)('%s text is readable on every background', (tone) => {
    const translucentColor = getTranslucentColor(colors[tone]);
    const backgrounds = [
      [colors.page],
      [colors.surface],
      [colors.tint],
      [translucentColor, colors.page],
      [translucentColor, colors.surface],
    ];
    for (const layers of backgrounds) {
      expect(getContrast(colors[tone], ...layers)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    }
  });

  test('field borders and chart colours stand out from the page', () => {
    for (const color of [colors.outline, ...seriesColors]) {
      expect(getContrast(color, colors.page)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
    }
  });
});
