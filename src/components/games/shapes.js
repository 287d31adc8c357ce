/** Builders of path data and layers for Artwork. */

export const drawEllipse = (x, y, radiusX, radiusY) =>
  `M${x - radiusX} ${y}a${radiusX} ${radiusY} 0 1 0 ${2 * radiusX} 0a${radiusX} ${radiusY} 0 1 0 ${-2 * radiusX} 0Z`;

export const drawCircle = (x, y, radius) => drawEllipse(x, y, radius, radius);

export function drawRoundedRect(x, y, width, height, radius) {
  const [innerWidth, innerHeight] = [width - 2 * radius, height - 2 * radius];
  const drawCorner = (signX, signY) =>
    `a${radius} ${radius} 0 0 1 ${signX * radius} ${signY * radius}`;
  return `M${x + radius} ${y}h${innerWidth}${drawCorner(1, 1)}v${innerHeight}${drawCorner(-1, 1)}h${-innerWidth}${drawCorner(-1, -1)}v${-innerHeight}${drawCorner(1, -1)}Z`;
}

export const drawSparkle = (x, y, size) =>
  `M${x} ${y - size}q0 ${size} ${size} ${size}q${-size} 0 ${-size} ${size}q0 ${-size} ${-size} ${-size}q${size} 0 ${size} ${-size}Z`;

export function buildStroke(d, stroke, strokeWidth, opacity) {
  return {
    d,
    stroke,
    strokeWidth,
    opacity,
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}

/** Silhouettes that stand on the origin and are about 100 units high. */
const SILHOUETTES = {
  pagoda: 'M-46 0v-9h8v-9h8v-8h7c0-15 6-25 15-30l4-18 4-30 4 30 4 18c9 5 15 15 15 30h7v8h8v9h8v9Z',
  pine: 'M-4 0v-14h-26l20-28h-13l16-26h-9l16-32 16 32h-9l16 26h-13l20 28h-26v14Z',
  palm: 'M-3 0c3-28 4-52 1-72-12 0-22 6-28 16 0-12 8-21 20-24-8-4-18-4-27 0 7-10 20-12 31-6-2-8-8-13-15-15 11-3 20 3 23 13 5-9 14-13 24-10-7 3-12 7-15 13 11-4 22-1 28 8-9-3-18-3-26 0 10 4 16 12 16 23-6-10-14-16-25-18 4 22 3 46 0 72Z',
  tree: 'M-4 0v-40c-34 6-48-16-30-30-4-22 20-34 34-24 16-12 40 2 34 24 18 14 4 36-30 30v40Z',
  hut: 'M-34 0v-58h-14l48-42 48 42h-14v58h-6v-26h-25v26h-6v-26h-25v26Z',
  boat: 'M-60-22q60 12 120 0-14 22-40 22h-40q-26 0-40-22ZM-2-22v-78q40 30 44 74ZM-8-24v-56q-22 22-28 54Z',
  balloon: 'M-7 0v-11h14v11ZM-8-16c-14-16-28-28-28-50a36 36 0 0 1 72 0c0 22-14 34-28 50Z',
};

/** Returns one layer of `silhouette` for each `[x, y, scale]` in `positions`. */
export function placeSilhouettes(silhouette, fill, positions) {
  return positions.map(([x, y, scale]) => ({
    d: SILHOUETTES[silhouette],
    fill,
    transform: `translate(${x} ${y}) scale(${scale})`,
  }));
}
