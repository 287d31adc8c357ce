import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { formatMsisdn } from '../../../src/contract/format.js';
import { addDays } from '../../../src/contract/myanmar-time.js';
import { sendExpiryNotices } from '../../../src/modules/balances/expiry-notices.service.js';
import { msisdnField } from '../../../src/modules/operators/operators.dto.js';
import { answerUssdRequest } from '../../../src/modules/short-codes/short-codes.service.js';
import { integerField } from '../../../src/shared/http/fields.js';
import { TEST_LOGINS } from '../../data/test-logins.js';
import { reportUsage } from '../../factories/usage.js';

const msisdn = formatMsisdn(TEST_LOGINS.regular.msisdn);
const countField = () => integerField({ min: 0, max: 1_000_000 }).default(0);

export default {
  title: 'Usage and short codes',
  actions: {
    reportUsage: {
      label: 'Report usage',
      fields: { msisdn, dataMB: 500, voiceMin: 5, sms: 1, daysAgo: 0 },
      schema: z.object({
        msisdn: msisdnField(),
        dataMB: countField(),
        voiceMin: countField(),
        sms: countField(),
        daysAgo: countField(),
      }),
      run(context, { msisdn, daysAgo, ...amounts }) {
        const occurredAt = addDays(context.clock.now(), -daysAgo);
        return reportUsage(context, { msisdn }, { ...amounts, occurredAt });
      },
    },
    dialShortCode: {
      label: 'Dial (input answers a menu)',
      fields: { msisdn, dialedCode: '*124#', input: '' },
      schema: z.object({
        msisdn: msisdnField(),
        dialedCode: z.string(),
        input: z.string().optional(),
      }),
      run: (context, request) =>
        answerUssdRequest(context, { ...request, sessionId: randomUUID() }),
    },
    sendExpiryNotices: {
      label: 'Send the expiry notices that are due',
      schema: z.object({}),
      run: sendExpiryNotices,
    },
  },
};
