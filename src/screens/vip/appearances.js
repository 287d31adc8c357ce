import { brand } from '../../theme';

/** `gradient` is light enough for ink text in both themes. */
export const TIER_APPEARANCES = {
  none: { tone: 'primary', gradient: ['#FFE0B8', brand.amber] },
  silver: { tone: 'secondary', gradient: ['#F4F6FA', '#A3ADBD'] },
  gold: { tone: 'gold', gradient: ['#FFE38A', brand.darkGold] },
  platinum: { tone: 'violet', gradient: ['#EEF2FF', '#A795E8'] },
};

export const CATEGORY_APPEARANCES = {
  food: { icon: 'coffee', tone: 'primary' },
  shopping: { icon: 'shopping-bag', tone: 'info' },
  travel: { icon: 'map', tone: 'success' },
  entertainment: { icon: 'film', tone: 'violet' },
  health: { icon: 'heart', tone: 'danger' },
};
