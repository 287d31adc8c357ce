export const FULL_TURN = 2 * Math.PI;

/** Returns a stable pseudo-random number from 0 to 1 for `seed`. */
export function getNoise(seed) {
  const value = Math.sin(seed * 127.1 + 311.7) * 43758.5453;
  return value - Math.floor(value);
}

/** Returns a sine from -1 to 1 with one cycle for each unit of `cycles`. */
export const getWave = (cycles) => Math.sin(cycles * FULL_TURN);

/** Eases from 0 at `start` to 1 at `end`. */
export function easeBetween(progress, start, end) {
  const ratio = Math.min(1, Math.max(0, (progress - start) / (end - start)));
  return ratio * ratio * (3 - 2 * ratio);
}

export const repeatShape = (count, drawShape) =>
  Array.from({ length: count }, (_, index) => drawShape(index)).join('');

export const drawCircle = (x, y, radius, fill, opacity = 1) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" opacity="${opacity}"/>`;

export const drawRing = (x, y, radius, stroke, width, opacity = 1) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${stroke}" stroke-width="${width}" opacity="${opacity}"/>`;

export const drawRect = (x, y, width, height, fill, radius = 0, opacity = 1) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}" opacity="${opacity}"/>`;

export const drawPath = (path, fill, opacity = 1) =>
  `<path d="${path}" fill="${fill}" opacity="${opacity}"/>`;

export const drawStroke = (path, stroke, width, opacity = 1) =>
  `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round" opacity="${opacity}"/>`;

export function drawGroup({ x = 0, y = 0, angle = 0, scale = 1, opacity = 1 }, ...shapes) {
  return `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${scale})" opacity="${opacity}">${shapes.join('')}</g>`;
}

/** Fills the picture from a sine curve around `y` down to its lower edge. */
export function drawRidge({ y, height, wavelength, phase = 0 }, fill, opacity) {
  const points = repeatShape(61, (index) => {
    const x = index * 10;
    return `L${x} ${y + height * getWave(x / wavelength + phase)}`;
  });
  return drawPath(`M0 1000${points}V1000Z`, fill, opacity);
}

/** Wraps `shapes` in a document whose background is a vertical gradient through `colors`. */
export function buildSvg({ width, height }, colors, shapes) {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="background" x2="0" y2="1">${stops.join('')}</linearGradient>
    ${drawRect(0, 0, width, height, 'url(#background)')}${shapes.join('')}</svg>`;
}
