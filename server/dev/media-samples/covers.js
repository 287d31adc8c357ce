import {
  drawCircle,
  drawGroup,
  drawPath,
  drawRect,
  drawRidge,
  drawRing,
  drawStroke,
  getNoise,
  repeatShape,
} from './svg.js';

const PETAL_PATH = 'M0-14C-74-70-58-150 0-186C58-150 74-70 0-14Z';

export const flower = {
  colors: ['#FF9A1F', '#C2261B'],
  draw: () => [
    drawCircle(270, 270, 216, '#7A1113', 0.35),
    repeatShape(10, (index) =>
      drawGroup(
        { x: 270, y: 270, angle: index * 72 + (index < 5 ? 36 : 0), scale: index < 5 ? 0.8 : 1 },
        drawPath(PETAL_PATH, index < 5 ? '#FFB02E' : '#FFF1D6'),
      ),
    ),
    drawCircle(270, 270, 26, '#C2261B'),
  ],
};

export const rain = {
  colors: ['#0E7490', '#082F49'],
  draw: () => [
    repeatShape(46, (index) =>
      drawStroke(
        `M${getNoise(index) * 560} ${getNoise(index + 90) * 540}l-10 34`,
        '#A5F3FC',
        4,
        0.45,
      ),
    ),
    drawGroup(
      { x: 270, y: 270, angle: -12 },
      drawStroke('M0 0V170', '#FFF1D6', 10),
      drawPath('M-190 10Q-120-110 0-130Q120-110 190 10Z', '#F0532D'),
      repeatShape(7, (index) => drawStroke(`M0-128 ${-150 + index * 50} 8`, '#FFD9A0', 3)),
    ),
  ],
};

export const river = {
  colors: ['#FDE68A', '#FB923C', '#FB923C'],
  draw: () => [
    drawCircle(270, 250, 130, '#FFFBEB'),
    repeatShape(4, (index) =>
      drawRidge(
        { y: 300 + index * 60, height: 18, wavelength: 300, phase: index * 0.3 },
        ['#2DB5A3', '#0F8A82', '#11605F', '#0B3B41'][index],
      ),
    ),
  ],
};

export const lanterns = {
  colors: ['#1E1B4B', '#6B1D5C'],
  draw: () => [
    repeatShape(40, (index) =>
      drawCircle(getNoise(index) * 540, getNoise(index + 50) * 540, 2, '#FFF1D6', 0.7),
    ),
    ...[
      [110, 170, 0.75],
      [440, 150, 0.6],
      [410, 400, 0.85],
      [240, 320, 1.5],
    ].map(([x, y, scale]) =>
      drawGroup(
        { x, y, scale },
        drawCircle(0, 0, 86, '#FFB02E', 0.14),
        drawPath('M-28 58-46-30Q-46-62 0-62T46-30L28 58Z', '#FF9A1F'),
        drawPath('M-28 58-36 16Q0-4 36 16L28 58Z', '#FFE9A8'),
      ),
    ),
  ],
};

export const highway = {
  colors: ['#2E1065', '#DB2777', '#DB2777'],
  draw: () => [
    drawCircle(270, 250, 140, '#FFCC33'),
    repeatShape(4, (index) => drawRect(100, 232 + index * 26, 340, 4 + index * 3, '#DB2777')),
    drawRect(0, 330, 540, 210, '#160A35'),
    repeatShape(13, (index) =>
      drawStroke(`M${90 + index * 30} 330 ${-450 + index * 120} 540`, '#67E8F9', 2),
    ),
    repeatShape(6, (index) => drawStroke(`M0 ${330 + index * index * 8}H540`, '#67E8F9', 2)),
  ],
};

export const orbit = {
  colors: ['#0B1026', '#1D3A8A'],
  draw: () => [
    repeatShape(4, (index) => drawRing(270, 270, 116 + index * 42, '#93C5FD', 2, 0.6)),
    drawCircle(270, 270, 78, '#FDA4AF'),
    repeatShape(4, (index) =>
      drawGroup(
        { x: 270, y: 270, angle: index * 105 - 50 },
        drawCircle(
          116 + index * 42,
          0,
          12 + index * 3,
          ['#FFFFFF', '#FFCC33', '#5EEAD4', '#C4A1FF'][index],
        ),
      ),
    ),
  ],
};

export const tiles = {
  colors: ['#FFF1D6', '#FFE0B0'],
  draw: () => [
    repeatShape(9, (index) =>
      drawGroup(
        {
          x: 90 + (index % 3) * 180,
          y: 90 + Math.floor(index / 3) * 180,
          angle: Math.floor(getNoise(index + 4) * 4) * 90,
        },
        drawPath(
          'M-90 90V-90A180 180 0 0 1 90 90Z',
          ['#E4572E', '#17416B', '#F3A712', '#2E8B74'][index % 4],
        ),
      ),
    ),
  ],
};

export const skyline = {
  colors: ['#064E3B', '#34D399'],
  draw: () => [
    drawCircle(390, 130, 56, '#ECFDF5'),
    repeatShape(6, (column) => {
      const top = 210 + getNoise(column + 7) * 170;
      const drawWindow = (index) =>
        drawRect(
          column * 90 + 18 + (index % 2) * 32,
          top + 22 + Math.floor(index / 2) * 40,
          18,
          22,
          '#FDE68A',
          3,
          getNoise(column * 30 + index) > 0.5 ? 1 : 0.12,
        );
      return drawRect(column * 90, top, 86, 400, '#04241D', 6) + repeatShape(16, drawWindow);
    }),
  ],
};
