import { getOpeningStatus } from '../src/contract/opening-hours.js';

const WEEKDAY_STORE = { hours: '09:00-17:30', closedDays: ['sat', 'sun'] };

test.each([
  ['Monday 08:59', '2027-01-11T08:59', { isOpen: false, dayOffset: 0 }],
  ['Monday 09:00', '2027-01-11T09:00', { isOpen: true }],
  ['Monday 17:30', '2027-01-11T17:30', { isOpen: false, dayOffset: 1, weekday: 'tue' }],
  ['Friday 18:00', '2027-01-15T18:00', { isOpen: false, dayOffset: 3, weekday: 'mon' }],
  ['Saturday 01:00', '2027-01-16T01:00', { isOpen: false, dayOffset: 2, weekday: 'mon' }],
  ['Sunday 12:00', '2027-01-17T12:00', { isOpen: false, dayOffset: 1, weekday: 'mon' }],
])('the status of a weekday store on %s in Myanmar', (label, time, expectedStatus) => {
  expect(getOpeningStatus(WEEKDAY_STORE, new Date(`${time}+06:30`))).toMatchObject(expectedStatus);
});

test('a 24-hour store is open in the last minute of the day', () => {
  const store = { hours: '00:00-24:00', closedDays: [] };

  expect(getOpeningStatus(store, new Date('2027-01-11T23:59+06:30')).isOpen).toBe(true);
});
