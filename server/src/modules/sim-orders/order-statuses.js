/** Staff may cancel a shipped order, since a delivery can fail. */
export const NEXT_STATUSES = {
  placed: ['packed', 'cancelled'],
  packed: ['shipped', 'cancelled'],
  shipped: ['delivered', 'cancelled'],
  delivered: [],
  cancelled: [],
};

export const ORDER_STATUSES = Object.keys(NEXT_STATUSES);

export const UNSHIPPED_STATUSES = ['placed', 'packed'];

export const OPEN_STATUSES = [...UNSHIPPED_STATUSES, 'shipped'];
