import { expect, test } from '@jest/globals';
import { getBillingState } from './billingState';

const NOW = new Date('2027-01-11T00:10:00+06:30');

test.each([
  ['active', '2027-01-17', { state: 'active', daysLeft: 6 }],
  ['active', '2027-01-16', { state: 'due', daysLeft: 5 }],
  ['active', '2027-01-11', { state: 'due', daysLeft: 0 }],
  ['active', '2027-01-10', { state: 'suspended', daysLeft: 0 }],
  ['suspended', '2027-01-30', { state: 'suspended', daysLeft: 0 }],
])('on 11 January, a status of %s and a due date of %s give %j', (status, dueDate, expected) => {
  expect(getBillingState({ status, dueDate }, NOW)).toEqual(expected);
});
