import { FLIP_CARD, NIGHT, PALETTES } from './themes';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [dark, light] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

// axe cannot judge text on a gradient, so the pairs are checked here.
test.each(Object.values(PALETTES))('all text in $name has AA contrast', (palette) => {
  const inks = ['text', 'quiet', 'primary', 'error', 'payDigits', 'severanceDigits'];
  const pairs = [
    ...inks.flatMap((ink) => [...palette.ground, palette.card].map((ground) => [ink, ground])),
    ...['text', 'quiet', 'onSoft'].map((ink) => [ink, palette.soft]),
    ['onPrimary', palette.primary],
    ['onPrimary', palette.error],
    ['onBar', palette.bar],
    ['onHero', palette.hero],
    ['onWarning', palette.warning],
    ...(palette.dark
      ? [
          ['payDigits', palette.hero],
          ['severanceDigits', FLIP_CARD.top],
        ]
      : []),
  ];
  expect(pairs.filter(([ink, ground]) => contrast(palette[ink], ground) < 4.5)).toEqual([]);
});

test('the night face is true black, with low red text that still reads', () => {
  expect(NIGHT.ground).toEqual(['#000000', '#000000']);
  for (const ink of ['text', 'quiet', 'primary', 'onSoft', 'payDigits', 'severanceDigits']) {
    expect(contrast(NIGHT[ink], NIGHT.soft)).toBeGreaterThanOrEqual(3);
    expect(contrast(NIGHT[ink], '#000000')).toBeLessThan(3.5);
  }
});
