import { saveAccounts } from './accounts.service.js';
import { revokeBillPayment } from './bills.service.js';
import { accountImportRow, accountSummaryDto, presentAccountSummary } from './broadband.dto.js';
import { broadbandRoutes } from './broadband.routes.js';
import { findLinkedAccount, unlinkAccount } from './links.service.js';

export default {
  routes: broadbandRoutes,
  homeSections: {
    // Always the caller's own account, whichever number is active.
    broadband: {
      schema: accountSummaryDto.nullable(),
      async load(context, { actor }) {
        const account = await findLinkedAccount(context, actor.subscriptionId);
        return account ? presentAccountSummary(account, context.clock.now()) : null;
      },
    },
  },
  imports: {
    'broadband-accounts': {
      rowSchema: accountImportRow,
      keyField: 'accountNo',
      saveRows: saveAccounts,
    },
  },
  listeners: {
    'subscription.terminated': (context, { subscription }) =>
      unlinkAccount(context, subscription.id),
    'transaction.reversed': (context, { transaction }) => revokeBillPayment(context, transaction),
    'user.deleting': (context, { actor }) => unlinkAccount(context, actor.subscriptionId),
  },
};
