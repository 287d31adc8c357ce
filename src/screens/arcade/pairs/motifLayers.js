import {
  buildStroke,
  drawCircle,
  drawEllipse,
  drawRoundedRect,
  placeSilhouettes,
} from '../../../components/games/shapes';

const INK = '#3B2410';

/** The face of each card in MOTIFS. Each differs in outline as well as in colour. */
export const MOTIF_LAYERS = {
  pagoda: [
    ...placeSilhouettes('pagoda', '#E0A00B', [[50, 94, 0.88]]),
    buildStroke('M31 70H69M24 78H76M17 86H83M44 46H56', '#8A5A00', 2),
  ],
  parasol: [
    buildStroke('M50 8V92', INK, 5),
    ['M4 52Q22 22 50 16Q78 22 96 52Q50 62 4 52Z', '#DC2626'],
    buildStroke('M50 17L24 55M50 17L41 56M50 17L59 56M50 17L76 55', '#FECACA', 2),
  ],
  lotus: [
    [drawEllipse(50, 80, 40, 9), '#16A34A'],
    ['M50 78C24 80 8 66 4 46C28 46 44 58 50 78C56 58 72 46 96 46C92 66 76 80 50 78Z', '#F9A8D4'],
    ['M50 78C28 70 20 48 22 26C42 34 50 54 50 78C50 54 58 34 78 26C80 48 72 70 50 78Z', '#F472B6'],
    ['M50 78C32 58 34 32 50 12C66 32 68 58 50 78Z', '#DB2777'],
  ],
  owl: [
    ['M18 8L38 20H62L82 8V58C82 82 68 94 50 94S18 82 18 58Z', '#92400E'],
    [drawEllipse(50, 76, 18, 15), '#FBBF24'],
    [drawCircle(35, 40, 14) + drawCircle(65, 40, 14), '#FFFFFF'],
    [drawCircle(36, 41, 7) + drawCircle(64, 41, 7), INK],
    ['M44 52H56L50 63Z', '#F59E0B'],
  ],
  tea: [
    buildStroke('M34 28Q26 20 34 10M50 28Q42 20 50 10', '#A8A29E', 4),
    buildStroke('M72 48C96 44 94 72 68 70', '#0D9488', 6),
    ['M14 40H76C76 68 64 82 45 82S14 68 14 40Z', '#0D9488'],
    [drawEllipse(45, 40, 31, 6), '#C2793A'],
    [drawRoundedRect(10, 83, 72, 7, 3), '#115E59'],
  ],
  fish: [
    ['M66 50L96 26L88 50L96 74ZM32 30L54 14L58 34Z', '#1D4ED8'],
    ['M4 50C22 18 58 20 76 50C58 80 22 82 4 50Z', '#3B82F6'],
    buildStroke('M36 36Q44 50 36 64M50 38Q57 50 50 62', '#BFDBFE', 3),
    [drawCircle(22, 46, 4), '#FFFFFF'],
  ],
  lantern: [
    buildStroke('M50 4V16M42 80V92M50 80V96M58 80V92', '#CA8A04', 3),
    [drawEllipse(50, 48, 36, 29), '#9333EA'],
    buildStroke(drawEllipse(50, 48, 17, 28), '#E9D5FF', 2),
    [drawRoundedRect(34, 14, 32, 9, 3) + drawRoundedRect(34, 73, 32, 9, 3), '#CA8A04'],
  ],
  mango: [
    ['M54 22C84 20 92 52 74 74C60 92 30 98 18 86C12 78 26 70 26 54C26 36 36 24 54 22Z', '#F97316'],
    buildStroke('M38 52Q38 38 50 34', '#FED7AA', 5),
    ['M56 22C50 6 30 2 14 12C26 26 44 28 56 22Z', '#15803D'],
  ],
  boat: [
    ...placeSilhouettes('boat', '#334155', [[50, 80, 0.74]]),
    buildStroke('M6 86q11-9 22 0t22 0t22 0t22 0', '#0EA5E9', 6),
  ],
  drum: [
    ['M24 18H76C76 44 62 48 58 56V76L72 92H28L42 76V56C38 48 24 44 24 18Z', '#4D7C0F'],
    buildStroke('M28 24L38 42L44 26L50 46L56 26L62 42L72 24M42 60H58M42 72H58', '#FDE047', 3),
    [drawEllipse(50, 17, 27, 8), '#D6B98C'],
  ],
};
