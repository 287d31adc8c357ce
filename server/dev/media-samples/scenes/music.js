import {
  drawCircle,
  drawGroup,
  drawPath,
  drawRect,
  drawRing,
  drawStroke,
  getNoise,
  getWave,
  repeatShape,
} from '../svg.js';

function drawTurntable(progress) {
  return [
    drawRect(40, 190, 460, 440, '#FFF1D6', 36),
    drawGroup(
      { x: 256, y: 410, angle: progress * 1080 },
      drawCircle(0, 0, 190, '#18181B'),
      repeatShape(7, (index) => drawRing(0, 0, 86 + index * 15, '#3F3F46', 1.5)),
      drawCircle(0, 0, 66, '#F07C00'),
      drawPath('M-66 0A66 66 0 0 0 66 0Z', '#FFCC33'),
      drawCircle(0, 0, 7, '#18181B'),
    ),
    drawPath(
      'M256 410 122 276A190 190 0 0 1 190 232ZM256 410 390 544A190 190 0 0 1 322 588Z',
      '#FFFFFF',
      0.08,
    ),
    drawGroup(
      { x: 452, y: 244, angle: getWave(progress * 3) },
      drawCircle(0, 0, 26, '#D4C4A4'),
      drawStroke('M0 0V170L-56 236', '#A1A1AA', 9),
      drawStroke('M-52 232-70 252', '#F07C00', 20),
    ),
    repeatShape(19, (index) => {
      const height = 46 + 34 * getWave(progress * (10 + (index % 4) * 3) + getNoise(index));
      return drawRect(48 + index * 24, 700 - height / 2, 12, height, '#FFF1D6', 6);
    }),
  ];
}

export const record = {
  colors: ['#F59E0B', '#DC4A26', '#5B1530'],
  draw: (progress) => [drawGroup({ x: 43, y: 60, scale: 0.84 }, ...drawTurntable(progress))],
};

const BAR_COUNT = 9;
const STRIKE_COUNT = 24;

/** A bamboo xylophone from above; the two mallets strike in turn. */
export const pattala = {
  colors: ['#5C0F1B', '#1F0710'],
  draw(progress) {
    const strikePosition = progress * STRIKE_COUNT;
    const strikeIndex = Math.floor(strikePosition);
    const decay = 1 - (strikePosition % 1);
    const getBarIndex = (index) => (index % 2) * 4 + Math.floor(getNoise(index) * 5);
    const getBarY = (barIndex) => 220 + barIndex * 56;
    const drawMallet = (side) => {
      const lastIndex = strikeIndex - ((strikeIndex + side) % 2);
      const travel = (strikePosition - lastIndex) / 2;
      const barIndex = getBarIndex(lastIndex + 2) * travel + getBarIndex(lastIndex) * (1 - travel);
      return drawGroup(
        {
          x: 230 + side * 80,
          y: getBarY(barIndex) + 22,
          angle: side ? -48 : 48,
          scale: 1 + 0.3 * getWave(travel / 2),
        },
        drawStroke('M0 0V230', '#2A0A10', 9),
        drawCircle(0, 0, 21, '#C81E3A'),
      );
    };
    return [
      repeatShape(5, (index) => drawRing(270, 460, 200 + index * 60, '#C9951A', 2, 0.2)),
      drawPath('M170 180H370L440 750H100Z', '#2A0A10'),
      drawStroke('M170 180H370L440 750H100Z', '#C9951A', 10),
      repeatShape(BAR_COUNT, (index) => {
        const width = 250 + index * 18;
        const glow = index === getBarIndex(strikeIndex) ? decay : 0;
        const drawBar = (fill, opacity) =>
          drawRect(270 - width / 2, getBarY(index), width, 44, fill, 14, opacity);
        return drawBar('#E2A93F', 1) + drawBar('#FFF6DD', glow);
      }),
      drawRing(
        270,
        getBarY(getBarIndex(strikeIndex)) + 22,
        150 - 120 * decay,
        '#FFF6DD',
        3,
        decay * 0.6,
      ),
      repeatShape(2, drawMallet),
    ];
  },
};
