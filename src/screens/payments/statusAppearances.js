export const STATUS_APPEARANCES = {
  success: { icon: 'check', tone: 'success' },
  pending: { icon: 'clock', tone: 'warning' },
  notReceived: { icon: 'cloud-off', tone: 'warning' },
  failed: { icon: 'x', tone: 'danger' },
};
