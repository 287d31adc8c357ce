import { linkNumber } from '../factories/links.js';

export default [
  {
    daysAgo: 40,
    time: '18:20',
    run: (context, actors) => linkNumber(context, actors.regular, actors.family, 'အမေ'),
  },
];
