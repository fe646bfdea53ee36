import { Palette, Tones } from '../../src/theme/Palette';

// axe cannot resolve the background of SVG text, and sees only visited states.

const MIN_TEXT_CONTRAST = 4.5;

const getLuminance = hexColor => {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrast = (lightColor, darkColor) =>
  (getLuminance(lightColor) + 0.05) / (getLuminance(darkColor) + 0.05);

const { radar, surface, text } = Palette;
const radarPairs = [
  radar.label,
  text.secondary,
  ...Object.values(radar.aircraft),
].flatMap(color => [
  [color, radar.background],
  [color, surface.card],
]);
const statusPairs = ['success', 'warning', 'danger'].flatMap(tone => [
  [Tones[tone].color, Tones[tone].fill],
  [Tones[tone].color, Palette[tone].tint],
]);

test.each([...radarPairs, ...statusPairs])(
  'text in %s on %s meets WCAG AA',
  (color, background) => {
    expect(getContrast(color, background)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  },
);
