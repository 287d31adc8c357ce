import {
  buildStroke,
  drawCircle,
  drawEllipse,
  drawRoundedRect,
  drawSparkle,
} from '../../components/games/shapes';
import { brand } from '../../theme';

const RATTAN = '#F2C879';

/** A chinlone ball: rattan hoops woven around a hollow. */
export const BALL_LAYERS = [
  [drawCircle(50, 50, 47), '#5B3410'],
  ...[0, 60, 120].flatMap((angle) =>
    [
      buildStroke(drawEllipse(50, 50, 43, 21), '#A8701F', 11),
      buildStroke(drawEllipse(50, 50, 43, 21), RATTAN, 7),
    ].map((hoop) => ({ ...hoop, transform: `rotate(${angle} 50 50)` })),
  ),
  buildStroke(drawCircle(50, 50, 46), RATTAN, 6),
];

/** Each game's gradient, artwork and the icons of its three rules. */
export const GAME_COVERS = {
  pairs: {
    colors: ['#0E7490', '#082F3E'],
    ruleIcons: ['copy', 'zap', 'clock'],
    layers: [
      [drawRoundedRect(6, 6, 41, 41, 10) + drawRoundedRect(53, 53, 41, 41, 10), brand.gold],
      [drawRoundedRect(53, 6, 41, 41, 10) + drawRoundedRect(6, 53, 41, 41, 10), brand.white, 0.3],
      [drawSparkle(26.5, 26.5, 14) + drawSparkle(73.5, 73.5, 14), '#9A3412'],
    ],
  },
  stack: {
    colors: ['#BE185D', '#4A0824'],
    ruleIcons: ['arrow-down', 'scissors', 'star'],
    layers: [
      [drawRoundedRect(4, 76, 92, 19, 4), '#FB923C'],
      [drawRoundedRect(12, 54, 76, 19, 4), '#FDBA74'],
      [drawRoundedRect(20, 32, 58, 19, 4), '#FDE68A'],
      [drawRoundedRect(42, 6, 50, 19, 4), brand.white],
      buildStroke('M18 11H34M24 20H34', brand.white, 3, 0.6),
    ],
  },
  chinlone: {
    colors: ['#15803D', '#052E16'],
    ruleIcons: ['arrow-up', 'sun', 'heart'],
    layers: BALL_LAYERS,
  },
};
