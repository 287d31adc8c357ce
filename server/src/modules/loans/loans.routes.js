import { presentTransaction } from '../transactions/transactions.service.js';
import { loanBody, loanStatusDto, loanTransactionDto, presentLoan } from './loans.dto.js';
import { getLoanStatus, LOAN_TERMS, takeLoan } from './loans.service.js';

export const loanRoutes = [
  {
    method: 'get',
    path: '/loans',
    summary: 'Get the eligibility for emergency credit, its terms and the recent loans',
    access: 'subscriber',
    response: loanStatusDto,
    async handle(context, { actor }) {
      const { loans, ...status } = await getLoanStatus(context, actor.subscriptionId);
      return { ...status, terms: LOAN_TERMS, items: loans.map(presentLoan) };
    },
  },
  {
    method: 'post',
    path: '/loans',
    summary: 'Take emergency credit for the own number',
    access: 'subscriber',
    isPayment: true,
    body: loanBody,
    response: loanTransactionDto,
    handle: async (context, { actor, payment, body }) =>
      presentTransaction(context, actor, await takeLoan(context, payment, body.amountMMK)),
  },
];
