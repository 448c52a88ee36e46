import { BACKDROPS } from './sky-colors';

const luminance = (hex: string) => {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

// axe cannot judge text over a gradient.
it.each(Object.values(BACKDROPS).flatMap(({ day, night }) => [...day, ...night]))(
  'white text has a contrast of 4.5 on the backdrop colour %s',
  (color) => {
    expect(1.05 / (luminance(color) + 0.05)).toBeGreaterThanOrEqual(4.5);
  },
);
