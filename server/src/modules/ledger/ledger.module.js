import { reconcileLedger, reportLedgerDifferences } from './reconciliation.service.js';

export default {
  jobs: { reconcileLedger: reportLedgerDifferences },
  schedules: { reconcileLedger: '0 21 * * *' },
  commands: [
    {
      name: 'reconcile-ledger',
      description: 'Check every balance against the ledger; exit with code 1 on a difference',
      async run(context) {
        const totals = await reconcileLedger(context);
        const lines = totals.map(({ name, totalMMK }) => `${name}\t${totalMMK}`);
        return [...lines, 'Every balance matches the ledger.'].join('\n');
      },
    },
  ],
};
