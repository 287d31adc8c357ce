import { Artwork } from '../../components/games/Artwork';
import { buildStroke, drawCircle } from '../../components/games/shapes';
import { brand } from '../../theme';

const RADIUS = 44;
const SEGMENT_COLORS = [brand.orange, '#FFE9C2'];

function getPoint(degrees, radius) {
  const radians = (degrees * Math.PI) / 180;
  return [50 + radius * Math.sin(radians), 50 - radius * Math.cos(radians)];
}

/** The disc with its rim and lights. Segment 0 is centred on the top. */
export function WheelFace({ segmentCount, size }) {
  const sweep = 360 / segmentCount;
  const segments = Array.from({ length: segmentCount }, (_, index) => {
    const [start, end] = [index - 0.5, index + 0.5].map((edge) => getPoint(edge * sweep, RADIUS));
    return [`M50 50L${start}A${RADIUS} ${RADIUS} 0 0 1 ${end}Z`, SEGMENT_COLORS[index % 2]];
  });
  const lights = Array.from({ length: 2 * segmentCount }, (_, index) =>
    drawCircle(...getPoint((index * sweep) / 2, 47), 1.3),
  );
  const layers = [
    [drawCircle(50, 50, 50), '#8A3B00'],
    ...segments,
    buildStroke(drawCircle(50, 50, RADIUS), brand.darkGold, 1),
    [lights.join(''), brand.gold],
    [drawCircle(50, 50, 11), '#8A3B00'],
    [drawCircle(50, 50, 9), brand.gold],
  ];
  return <Artwork layers={layers} size={size} />;
}
