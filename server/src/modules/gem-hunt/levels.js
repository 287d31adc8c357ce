const ROCK = '#';

/** Rocks cannot be dug and hide no gem. They take away the corner digs that solve an open grid. */
const LEVEL_MAPS = [
  { gem: 'ruby', digLimit: 6, rows: ['...', '...', '...'] },
  { gem: 'jade', digLimit: 6, rows: ['....', '....', '....', '....'] },
  { gem: 'pearl', digLimit: 5, rows: ['#....', '.....', '.....', '....#'] },
  { gem: 'amber', digLimit: 5, rows: ['#...#', '.....', '.....', '.....', '#...#'] },
  { gem: 'sapphire', digLimit: 4, rows: ['#....#', '......', '..##..', '......', '#....#'] },
  {
    gem: 'peridot',
    digLimit: 4,
    rows: ['##...#', '#.....', '......', '......', '.....#', '#...##'],
  },
  {
    gem: 'spinel',
    digLimit: 3,
    rows: ['#....#', '#....#', '......', '......', '......', '..##..', '......'],
  },
];

export const LEVELS = LEVEL_MAPS.map(({ gem, digLimit, rows }, index) => ({
  level: index + 1,
  gem,
  digLimit,
  columnCount: rows[0].length,
  rowCount: rows.length,
  rockCells: [...rows.join('')].flatMap((cell, cellIndex) => (cell === ROCK ? [cellIndex] : [])),
}));

export const LEVEL_COUNT = LEVELS.length;

export const getLevel = (level) => LEVELS[level - 1];
