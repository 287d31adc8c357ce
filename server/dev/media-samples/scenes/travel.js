import {
  drawCircle,
  drawGroup,
  drawPath,
  drawRect,
  drawRidge,
  drawStroke,
  getNoise,
  getWave,
  repeatShape,
} from '../svg.js';

const STUPA_PATH =
  'M-70 40V-14H-58V-28H-46V-42H-36C-36-84-16-92-10-112L-4-150 0-186 4-150 10-112C16-92 36-84 36-42H46V-28H58V-14H70V40Z';

const drawStupa = (x, y, scale, fill) => drawGroup({ x, y, scale }, drawPath(STUPA_PATH, fill));

function drawBalloon({ x, y, scale, color }) {
  return drawGroup(
    { x, y, scale },
    drawPath('M-13 62C-30 38-56 16-56-18A56 56 0 0 1 56-18C56 16 30 38 13 62Z', color),
    drawPath('M-6 62C-34-6-34-74 0-74S34-6 6 62Z', '#FFE8B8'),
    drawPath('M-2 62C-12-6-12-74 0-74S12-6 2 62Z', color),
    drawStroke('M-11 62-7 78M11 62 7 78', '#3B1730', 1.5),
    drawRect(-9, 77, 18, 13, '#3B1730', 3),
  );
}

const BALLOONS = [
  { x: 450, y: 470, scale: 0.32, color: '#B4405A' },
  { x: 80, y: 480, scale: 0.42, color: '#2F6F62' },
  { x: 400, y: 290, scale: 0.7, color: '#E8960C' },
  { x: 180, y: 330, scale: 1.3, color: '#B3202C' },
];

export const bagan = {
  colors: ['#35286B', '#C4567A', '#FFB35C', '#FFE3A3', '#FFE3A3'],
  draw: (progress) => [
    repeatShape(4, (index) =>
      drawCircle(320, 580 - 40 * progress, 60 + index * 42, '#FFF4D0', index ? 0.12 : 1),
    ),
    drawRidge({ y: 610, height: 14, wavelength: 520 }, '#E08A72'),
    repeatShape(6, (index) =>
      drawStupa(20 + index * 104 - 8 * progress, 640, 0.24 + getNoise(index) * 0.16, '#BB6468'),
    ),
    drawRidge({ y: 644, height: 5, wavelength: 300 }, '#BB6468'),
    repeatShape(3, (index) =>
      drawStupa(60 + index * 190 - 20 * progress, 700, 0.62 - index * 0.06, '#7D3A58'),
    ),
    drawRidge({ y: 706, height: 7, wavelength: 380 }, '#7D3A58'),
    drawStupa(400 - 44 * progress, 780, 1.45, '#3B1730'),
    drawRidge({ y: 790, height: 10, wavelength: 460 }, '#3B1730'),
    ...BALLOONS.map((balloon) =>
      drawBalloon({
        ...balloon,
        x: balloon.x + 36 * progress * balloon.scale,
        y: balloon.y - 70 * progress * balloon.scale,
      }),
    ),
  ],
};

const SILHOUETTE = '#0B1F33';

function drawFisherman(progress) {
  return drawGroup(
    {
      x: 220 + 80 * progress,
      y: 640 + 3 * getWave(progress * 3),
      angle: getWave(progress * 2),
      scale: 1.15,
    },
    drawPath('M-170-22Q0 6 170-26Q130 16 70 16H-80Q-140 14-170-22Z', SILHOUETTE),
    drawStroke('M84-12 82-66 80-108M82-66 58-48 54-22M80-102 48-92', SILHOUETTE, 12),
    drawCircle(80, -124, 10, SILHOUETTE),
    drawPath('M54-126 80-146 106-126Z', SILHOUETTE),
    drawStroke(`M46-140 ${56 + 16 * getWave(progress * 3)} 34`, SILHOUETTE, 4),
    repeatShape(6, (index) => drawStroke(`M-54-128 ${-100 + index * 18}-8`, SILHOUETTE, 2)),
    drawStroke('M-69-88H-39M-84-50H-25', SILHOUETTE, 2),
  );
}

export const inle = {
  colors: ['#12355B', '#3E8EA8', '#FFD9A0', '#FFD9A0'],
  draw: (progress) => [
    repeatShape(3, (index) => drawCircle(190, 380, 52 + index * 40, '#FFF6DD', index ? 0.14 : 1)),
    drawRidge({ y: 460, height: 34, wavelength: 430, phase: 0.9 }, '#6F97A8'),
    drawRidge({ y: 505, height: 20, wavelength: 330, phase: 0.3 }, '#487590'),
    repeatShape(6, (index) =>
      drawRidge(
        {
          y: 545 + index * index * 12,
          height: index * 1.4,
          wavelength: 200 + index * 40,
          phase: progress * 2 + index / 3,
        },
        ['#F0CB9C', '#C9BFA4', '#94ADA8', '#5E93A2', '#37708C', '#1D4A6B'][index],
      ),
    ),
    repeatShape(9, (index) => {
      const width = 70 + index * 9 + 22 * getWave(progress * 3 + getNoise(index));
      return drawRect(
        190 - width / 2,
        552 + index * 22,
        width,
        4,
        '#FFF6DD',
        2,
        0.8 - index * 0.08,
      );
    }),
    repeatShape(5, (index) => {
      const wingY = -5 + 6 * getWave(progress * 12 + index / 4);
      const position = { x: 250 + index * 34 + 90 * progress, y: 230 + getNoise(index + 3) * 80 };
      return drawGroup(
        position,
        drawStroke(`M-12 ${wingY}Q-5-6 0 0Q5-6 12 ${wingY}`, SILHOUETTE, 2.5),
      );
    }),
    drawFisherman(progress),
  ],
};
