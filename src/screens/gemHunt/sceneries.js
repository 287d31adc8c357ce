import {
  buildStroke,
  drawCircle,
  drawSparkle,
  placeSilhouettes,
} from '../../components/games/shapes';

export const SCENERY_VIEW_BOX = '0 0 400 140';

const STARS = [
  [30, 34, 4],
  [96, 22, 3],
  [150, 44, 3],
  [262, 26, 3],
  [318, 48, 4],
  [378, 30, 3],
]
  .map(([x, y, size]) => drawSparkle(x, y, size))
  .join('');

/** Each gem's landscape. `ground` is the colour of its bottom edge; `soil` colours the tiles. */
export const SCENERIES = {
  ruby: {
    sky: ['#2A0714', '#8A1C3B'],
    ground: '#22060F',
    soil: ['#B4604F', '#753429'],
    layers: [
      [drawCircle(300, 58, 22), '#FB7185', 0.55],
      ['M0 92L46 48L92 86L140 58L206 104L268 66L312 92L362 60L400 88V140H0Z', '#5A1029'],
      ...placeSilhouettes('pagoda', '#F5B83D', [[358, 118, 0.5]]),
      ['M0 112Q46 92 110 114T250 122T400 106V140H0Z', '#22060F'],
    ],
  },
  jade: {
    sky: ['#031F1A', '#0B6650'],
    ground: '#031712',
    soil: ['#5E8A72', '#35523F'],
    layers: [
      [
        'M0 40H36L46 58H84L94 78H132L144 100H258L270 80H306L316 60H352L362 42H400V140H0Z',
        '#08463A',
      ],
      ['M0 78H28L38 96H80L92 116H310L322 98H362L372 80H400V140H0Z', '#052E26'],
      buildStroke('M330 60V26L296 36V48M330 26L344 60', '#052E26', 3),
      ['M0 122H400V140H0Z', '#031712'],
    ],
  },
  pearl: {
    sky: ['#041B2D', '#0E5F80'],
    ground: '#03141F',
    soil: ['#C9AE7C', '#8A7044'],
    layers: [
      [drawCircle(300, 44, 14), '#FEF3C7', 0.85],
      ['M-10 104Q14 56 40 82T104 104ZM270 104Q296 52 322 76T372 70T410 104Z', '#083A52'],
      ['M0 102H400V140H0Z', '#06293B'],
      ...placeSilhouettes('boat', '#03141F', [[352, 118, 0.4]]),
      buildStroke('M282 109H312M290 116H306', '#FEF3C7', 2, 0.4),
      ['M0 128q25-10 50 0t50 0t50 0t50 0t50 0t50 0t50 0t50 0V140H0Z', '#03141F'],
    ],
  },
  amber: {
    sky: ['#2B1204', '#8A4210'],
    ground: '#1C0C03',
    soil: ['#A8703A', '#6B4018'],
    layers: [
      ['M0 84Q60 50 130 84T270 86T400 70V140H0Z', '#5E2B09'],
      ...placeSilhouettes('tree', '#3D1B06', [
        [84, 122, 0.56],
        [306, 122, 0.5],
      ]),
      ...placeSilhouettes('tree', '#1C0C03', [
        [26, 128, 0.9],
        [368, 128, 0.82],
      ]),
      ['M0 120Q200 132 400 118V140H0Z', '#1C0C03'],
    ],
  },
  sapphire: {
    sky: ['#070C2B', '#233C94'],
    ground: '#060A21',
    soil: ['#66749F', '#3A4568'],
    layers: [
      [STARS, '#DBEAFE', 0.8],
      ['M0 100L70 54L128 96L190 76L250 100L330 58L400 96V140H0Z', '#15235E'],
      ...placeSilhouettes('pine', '#060A21', [
        [18, 126, 0.66],
        [54, 126, 0.46],
        [84, 128, 0.32],
        [346, 128, 0.42],
        [380, 126, 0.62],
      ]),
      ['M0 120Q200 134 400 120V140H0Z', '#060A21'],
    ],
  },
  peridot: {
    sky: ['#101B04', '#41630F'],
    ground: '#0C1403',
    soil: ['#7F8A55', '#4B532C'],
    layers: [
      [
        'M0 140V20L20 92L36 50L54 140ZM70 140L90 76L110 140ZM290 140L312 70L332 140ZM346 140L368 44L384 88L400 24V140Z',
        '#263B09',
      ],
      [
        'M48 128L40 100L52 90L60 102L58 128ZM62 128L68 108L78 104L78 116L70 128ZM334 128L330 104L340 94L348 106L344 128Z',
        '#A3E635',
        0.8,
      ],
      ['M0 116L30 126L120 122L200 130L290 122L370 126L400 114V140H0Z', '#0C1403'],
    ],
  },
  spinel: {
    sky: ['#1E0730', '#7A2182'],
    ground: '#15051F',
    soil: ['#8E6699', '#573A61'],
    layers: [
      [STARS, '#FAE8FF', 0.6],
      ['M0 90Q70 62 150 92T290 84T400 92V140H0Z', '#47125A'],
      ['M190 98C150 108 260 112 170 128H270C320 110 180 108 204 98Z', '#F0ABFC', 0.25],
      ...placeSilhouettes('hut', '#15051F', [
        [40, 126, 0.52],
        [88, 128, 0.34],
      ]),
      ...placeSilhouettes('palm', '#15051F', [
        [338, 128, 0.6],
        [374, 126, 0.84],
      ]),
      ['M0 122Q200 132 400 122V140H0Z', '#15051F'],
    ],
  },
};
