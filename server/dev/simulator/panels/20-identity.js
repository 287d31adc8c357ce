import { z } from 'zod';
import { formatMsisdn } from '../../../src/contract/format.js';
import { nicknameField } from '../../../src/modules/linked-accounts/linked-accounts.dto.js';
import { msisdnField } from '../../../src/modules/operators/operators.dto.js';
import { deviceNameField } from '../../../src/modules/sessions/sessions.dto.js';
import {
  getActiveSubscription,
  recordSimSwap,
  terminateSubscription,
} from '../../../src/modules/subscriptions/subscriptions.service.js';
import { findOrCreateUser } from '../../../src/modules/users/users.service.js';
import { TEST_LOGINS } from '../../data/test-logins.js';
import { linkNumber } from '../../factories/links.js';
import { signInDevice } from '../../factories/subscribers.js';

const REGULAR_MSISDN = formatMsisdn(TEST_LOGINS.regular.msisdn);

const msisdnSchema = z.object({ msisdn: msisdnField() });

async function getActor(context, msisdn) {
  const subscription = await getActiveSubscription(context, msisdn);
  const user = await findOrCreateUser(context, subscription.id);
  return { userId: user.id, subscriptionId: subscription.id, msisdn };
}

export default {
  title: 'SIMs, links and devices',
  actions: {
    linkNumber: {
      label: 'Link a number',
      fields: {
        ownerMsisdn: REGULAR_MSISDN,
        msisdn: formatMsisdn(TEST_LOGINS.heavy.msisdn),
        nickname: 'Ko Min',
      },
      schema: msisdnSchema.extend({ ownerMsisdn: msisdnField(), nickname: nicknameField() }),
      async run(context, { ownerMsisdn, msisdn, nickname }) {
        const owner = await getActor(context, ownerMsisdn);
        const { id } = await linkNumber(context, owner, { msisdn }, nickname);
        return { id };
      },
    },
    signInDevice: {
      label: 'Sign in on another device',
      fields: { msisdn: REGULAR_MSISDN, deviceName: 'Redmi 9A' },
      schema: msisdnSchema.extend({ deviceName: deviceNameField() }),
      async run(context, { msisdn, deviceName }) {
        const { token } = await signInDevice(context, { msisdn }, deviceName);
        return { token };
      },
    },
    swapSim: {
      label: 'Swap a SIM',
      fields: { msisdn: REGULAR_MSISDN },
      schema: msisdnSchema,
      async run(context, { msisdn }) {
        const { simSwappedAt } = await recordSimSwap(context, msisdn);
        return { simSwappedAt };
      },
    },
    terminateSubscription: {
      label: 'Terminate a subscription',
      fields: { msisdn: '' },
      schema: msisdnSchema,
      async run(context, { msisdn }) {
        const { terminatedAt } = await terminateSubscription(context, msisdn);
        return { terminatedAt };
      },
    },
  },
};
