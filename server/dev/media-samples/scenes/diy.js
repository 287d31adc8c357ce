import {
  drawCircle,
  drawGroup,
  drawPath,
  drawRect,
  drawRidge,
  drawStroke,
  easeBetween,
  getNoise,
  getWave,
  repeatShape,
} from '../svg.js';

const BLADE_COLORS = ['#F43F5E', '#FFCC33', '#38BDF8', '#F07C00'];

/** One quarter of the paper square; `foldRatio` moves its cut corner to the centre. */
function drawBlade(index, foldRatio) {
  const corner = 130 * (1 - foldRatio);
  const creaseX = 130 - 92 * foldRatio;
  return drawGroup(
    { angle: index * 90 },
    drawPath(
      `M0 0-130-130H${creaseX}L${130 - 92 * foldRatio} ${-130 + 92 * foldRatio}Z`,
      BLADE_COLORS[index],
    ),
    drawPath(
      `M-130-130Q${creaseX} -130 ${creaseX} ${-130 + 92 * foldRatio}L${corner} ${-corner}Q${corner - 20 * foldRatio} ${-130 + 40 * foldRatio} -130-130Z`,
      '#FFFFFF',
      0.55 * foldRatio,
    ),
  );
}

export const pinwheel = {
  colors: ['#0F766E', '#134E4A'],
  draw(progress) {
    const cutLength = 130 * easeBetween(progress, 0.04, 0.18);
    const spinProgress = Math.max(0, progress - 0.58);
    const getFoldRatio = (index) => easeBetween(progress, 0.2 + index * 0.07, 0.29 + index * 0.07);
    return [
      repeatShape(17, (index) =>
        drawStroke(`M0 ${index * 60}H540M${index * 60} 0V960`, '#FFFFFF', 1, 0.08),
      ),
      drawRect(263, 420, 14, 340 * easeBetween(progress, 0.5, 0.58), '#E7C08B', 7),
      drawGroup(
        { x: 270, y: 420, scale: 1.15, angle: 4200 * spinProgress ** 2 },
        repeatShape(4, (index) => drawBlade(index, getFoldRatio(index))),
        repeatShape(4, (index) =>
          drawGroup(
            { angle: index * 90, opacity: 1 - getFoldRatio(0) },
            drawStroke(`M130-130l${-cutLength * 0.7} ${cutLength * 0.7}`, '#134E4A', 5),
          ),
        ),
        drawCircle(0, 0, 15 * easeBetween(progress, 0.48, 0.53), '#FFFFFF'),
      ),
    ];
  },
};

function drawLeafPair(y, scale, sway) {
  return repeatShape(2, (index) =>
    drawGroup(
      { y, scale, angle: (index ? 58 : -58) + sway },
      drawPath('M0 0C-46-30-34-86 0-116C34-86 46-30 0 0Z', index ? '#2E9E57' : '#48B96B'),
      drawStroke('M0 0V-84', '#17663A', 3),
    ),
  );
}

function drawWateringCan(progress) {
  const opacity = easeBetween(progress, 0.14, 0.2) - easeBetween(progress, 0.4, 0.46);
  return drawGroup(
    { opacity },
    drawGroup(
      { x: 410, y: 300, angle: -28 },
      drawStroke('M46-24C96-30 96 36 46 30M-46 26-112-18', '#2B7BB9', 14),
      drawRect(-52, -46, 104, 96, '#3B9AE1', 16),
    ),
    repeatShape(12, (index) => {
      const fallRatio = (progress * 12 + getNoise(index)) % 1;
      return drawCircle(296 - fallRatio * 18 * (index % 4), 350 + fallRatio * 220, 5, '#3B9AE1');
    }),
  );
}

export const basil = {
  colors: ['#F8C98B', '#F29E6D'],
  draw(progress) {
    const stemHeight = 250 * easeBetween(progress, 0.34, 0.8);
    const sway = 3 * getWave(progress * 3);
    return [
      drawRect(70, 170, 400, 590, '#FFF7E6', 200),
      drawCircle(160 + 60 * progress, 380 - 90 * progress, 42, '#FFCC33'),
      drawRidge({ y: 640, height: 18, wavelength: 420 }, '#F29E6D', 0.25),
      drawRect(0, 730, 540, 230, '#6B3B26'),
      drawRect(0, 716, 540, 26, '#8C5236'),
      drawCircle(270, 300 + 310 * easeBetween(progress, 0, 0.14), 9, '#4A2A1A'),
      drawGroup(
        { x: 270, y: 590, angle: sway / 2 },
        drawStroke(`M0 0V${-stemHeight}`, '#17663A', 8),
        repeatShape(3, (index) => {
          const growth = easeBetween(progress, 0.46 + index * 0.11, 0.68 + index * 0.11);
          return drawLeafPair((-stemHeight * (index + 1)) / 3, (1.1 - index * 0.22) * growth, sway);
        }),
      ),
      drawPath('M194 600H346L326 718H214Z', '#C8552B'),
      drawRect(182, 574, 176, 40, '#E06A3B', 8),
      drawWateringCan(progress),
    ];
  },
};
