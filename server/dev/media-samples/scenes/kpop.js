import {
  drawCircle,
  drawGroup,
  drawPath,
  drawRect,
  drawRidge,
  drawRing,
  drawStroke,
  getNoise,
  getWave,
  repeatShape,
} from '../svg.js';

const NEON_COLORS = ['#FF5FA8', '#7DD3FC', '#C4A1FF'];
const HEART_PATH = 'M0 34C-70-14-30-62 0-26C30-62 70-14 0 34Z';
const BEAT_COUNT = 20;

function drawSpotlights(progress) {
  return repeatShape(4, (index) =>
    drawGroup(
      { x: 40 + index * 153, y: -20, angle: 20 * getWave(progress * 2 + index / 4) },
      drawPath('M-6 0H6L110 900H-110Z', NEON_COLORS[index % 3], 0.14),
    ),
  );
}

function drawLightStick(progress, row, column) {
  const seed = row * 20 + column;
  const color = NEON_COLORS[Math.floor(getNoise(seed) * 3)];
  return drawGroup(
    {
      x: column * (52 + row * 22) + getNoise(seed + 1) * 26,
      y: 610 + row * 72 + getNoise(seed + 2) * 20,
      scale: 0.55 + row * 0.3,
      angle: 20 * getWave(progress * 5 + column / 14),
    },
    drawStroke('M0 30V-44', '#0D0620', 11),
    drawCircle(0, -62, 28, color, 0.22),
    drawCircle(0, -62, 15, color),
    drawCircle(0, -62, 7, '#FFFFFF'),
  );
}

export const lightSticks = {
  colors: ['#12082E', '#4C1D95', '#BE3A9B', '#12082E'],
  draw: (progress) => [
    drawSpotlights(progress),
    repeatShape(3, (index) =>
      drawGroup(
        { x: 270, y: 370, scale: 1.5 + index * 1.1 + 0.12 * getWave(progress * BEAT_COUNT) },
        index
          ? drawStroke(HEART_PATH, NEON_COLORS[index], 1.6)
          : drawPath(HEART_PATH, NEON_COLORS[0]),
      ),
    ),
    repeatShape(
      3,
      (row) =>
        repeatShape(11 - row * 2, (column) => drawLightStick(progress, row, column)) +
        drawRidge(
          { y: 620 + row * 78, height: 8, wavelength: 60 + row * 24 },
          ['#2E1065', '#1E0B45', '#0D0620'][row],
        ),
    ),
  ],
};

function drawDancer(progress, x, scale, color) {
  const swing = getWave((progress * BEAT_COUNT) / 2);
  const reach = getWave((progress * BEAT_COUNT) / 4);
  const hip = `${14 * swing} ${-112 + 8 * Math.abs(swing)}`;
  const shoulderX = -8 * swing;
  const drawLimbs = (side) =>
    drawStroke(`M${hip}L${side * 30 + 16 * swing} -58 ${side * 38} 0`, '#F4F4F5', 21) +
    drawStroke(
      `M${shoulderX} -182l${side * 44} ${side * 26 * reach}l${side * 16} ${-18 + side * 40 * reach}`,
      color,
      17,
    );
  return drawGroup(
    { x, y: 560 + scale * 100, scale },
    drawLimbs(-1),
    drawLimbs(1),
    drawStroke(`M${hip}L${shoulderX} -176`, color, 42),
    drawCircle(shoulderX * 1.6, -226, 23, '#FFD9B8'),
    drawPath(`M${shoulderX * 1.6 - 25} -226a25 27 0 0 1 50 0q-25-14-50 0Z`, '#12082E'),
  );
}

export const dancePractice = {
  colors: ['#1E1B6B', '#7C3AED', '#F472B6'],
  draw: (progress) => [
    repeatShape(5, (index) => {
      const growth = (progress * 2 + index / 5) % 1;
      return drawRing(270, 440, 40 + growth * 380, '#FFFFFF', 5, 0.4 * (1 - growth));
    }),
    drawSpotlights(progress),
    drawRect(0, 610, 540, 350, '#12082E'),
    drawRect(0, 606, 540, 6, NEON_COLORS[1]),
    drawDancer(progress, 125, 0.8, NEON_COLORS[1]),
    drawDancer(progress, 415, 0.8, '#FFCC33'),
    drawDancer(progress, 270, 1.3, NEON_COLORS[0]),
  ],
};
