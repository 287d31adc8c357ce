import { Artwork } from '../../components/games/Artwork';
import { buildStroke, drawCircle, drawEllipse, drawSparkle } from '../../components/games/shapes';

const LIGHT = '#FFFFFF';
const SHADE = '#000000';

const GEMS = {
  ruby: {
    color: '#F43F5E',
    outline: 'M22 14H78L97 40L50 93L3 40Z',
    facets: [
      ['M22 14L34 40H3Z', LIGHT, 0.4],
      ['M50 14L66 40H34Z', LIGHT, 0.5],
      ['M78 14L97 40H66Z', LIGHT, 0.15],
      ['M3 40H34L50 93Z', LIGHT, 0.15],
      ['M66 40H97L50 93Z', SHADE, 0.28],
    ],
  },
  jade: {
    color: '#10B981',
    // The hole winds the other way, which cuts it out of the disc.
    outline: `${drawCircle(50, 50, 43)}M35 50a15 15 0 1 1 30 0a15 15 0 1 1-30 0Z`,
    facets: [
      ['M82 21A43 43 0 0 1 21 82A54 54 0 0 0 82 21Z', SHADE, 0.25],
      buildStroke(drawCircle(50, 50, 19), SHADE, 4, 0.2),
      buildStroke('M18 46A32 32 0 0 1 44 18', LIGHT, 7, 0.55),
    ],
  },
  pearl: {
    color: '#F3E8CF',
    outline: drawCircle(50, 50, 40),
    facets: [
      ['M78 22A40 40 0 0 1 22 78A44 44 0 0 0 78 22Z', '#B08D57', 0.45],
      [drawCircle(42, 41, 24), LIGHT, 0.5],
      [drawEllipse(36, 34, 10, 8), LIGHT],
    ],
  },
  amber: {
    color: '#F59E0B',
    outline: 'M50 4C64 26 84 42 84 62A34 34 0 0 1 16 62C16 42 36 26 50 4Z',
    facets: [
      ['M50 4C64 26 84 42 84 62A34 34 0 0 1 34 92C74 88 74 46 50 4Z', '#7C2D12', 0.35],
      ['M38 78C34 62 44 52 60 50C62 66 54 76 38 78Z', '#7C2D12', 0.6],
      buildStroke('M26 60C26 48 34 40 42 30', LIGHT, 6, 0.6),
    ],
  },
  sapphire: {
    color: '#3B82F6',
    outline: 'M32 6H68L86 24V76L68 94H32L14 76V24Z',
    facets: [
      ['M32 6H68L60 24H40L32 32V68L14 76V24Z', LIGHT, 0.4],
      ['M86 24V76L68 94H32L40 76H60L68 68V32Z', SHADE, 0.28],
      ['M40 24H60L68 32L32 68V32Z', LIGHT, 0.18],
      ['M32 6L40 24L32 32L14 24Z', LIGHT, 0.4],
    ],
  },
  peridot: {
    color: '#84CC16',
    outline: 'M50 6L78 38L96 80L50 90L4 80L22 38Z',
    facets: [
      ['M50 6V34L28 70L4 80L22 38Z', LIGHT, 0.42],
      ['M50 34L72 70H28Z', LIGHT, 0.22],
      ['M4 80L28 70H72L96 80L50 90Z', SHADE, 0.3],
      ['M78 38L96 80L72 70Z', SHADE, 0.15],
    ],
  },
  spinel: {
    color: '#E879F9',
    outline: 'M50 2L92 48L50 98L8 48Z',
    facets: [
      ['M50 2L40 58L8 48Z', LIGHT, 0.5],
      ['M50 2L92 48L40 58Z', LIGHT, 0.12],
      ['M8 48L40 58L50 98Z', SHADE, 0.12],
      ['M40 58L92 48L50 98Z', SHADE, 0.35],
    ],
  },
};

export const getGemColor = (gem) => GEMS[gem].color;

/** `isMissing` draws the dashed outline of a gem that is still to be found. */
export function Gem({ gem, size, isMissing = false }) {
  const { color, outline, facets } = GEMS[gem];
  const layers = isMissing
    ? [[outline, LIGHT, 0.1], { ...buildStroke(outline, LIGHT, 3, 0.55), strokeDasharray: '6 8' }]
    : [[outline, color], ...facets, [drawSparkle(82, 16, 12), LIGHT]];
  return <Artwork layers={layers} size={size} />;
}
