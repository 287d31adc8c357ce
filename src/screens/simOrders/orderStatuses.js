export const DELIVERY_STATUSES = ['placed', 'packed', 'shipped', 'delivered'];

export const APPEARANCE_BY_STATUS = {
  placed: { icon: 'clipboard', tone: 'info' },
  packed: { icon: 'package', tone: 'info' },
  shipped: { icon: 'truck', tone: 'primary' },
  delivered: { icon: 'home', tone: 'success' },
  cancelled: { icon: 'x', tone: 'danger' },
};

export const isOrderOpen = ({ status }) => status !== 'delivered' && status !== 'cancelled';
