import { integerField } from '../../shared/http/fields.js';

const MAX_PRICE_MMK = 1_000_000;

/** The price of an item on sale. */
export const priceField = () => integerField({ min: 1, max: MAX_PRICE_MMK });

/** The price that the subscriber saw, for assertExpectedPrice. */
export const expectedPriceField = () => integerField({ min: 0, max: MAX_PRICE_MMK });
