export const TEST_LOGINS = {
  regular: { msisdn: '+959650123456', name: 'Thiri', activeDays: 730, note: 'a month of history' },
  family: {
    msisdn: '+959650777888',
    name: 'ဒေါ်ခင်မြ',
    activeDays: 1200,
    language: 'my',
    note: 'Burmese, low balance',
  },
  heavy: { msisdn: '+959650555000', name: 'Ko Min', activeDays: 400, note: 'high spending' },
  fresh: { msisdn: '+959650100200', activeDays: 2, note: 'a new SIM with no history' },
};
