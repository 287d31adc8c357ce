import { z } from 'zod';
import { integerField, listOf, timeField } from '../../shared/http/fields.js';
import { transactionDto } from '../transactions/transactions.dto.js';

export const loanBody = z.strictObject({
  amountMMK: integerField({ min: 0, max: Number.MAX_SAFE_INTEGER }),
});

export const loanTransactionDto = transactionDto.extend({ feeMMK: z.int(), owedMMK: z.int() });

const offerDto = z.object({ amountMMK: z.int(), feeMMK: z.int() });

const loanTermsDto = z.object({
  feePercent: z.int(),
  minActiveDays: z.int(),
  offers: z.array(offerDto),
});

const loanDto = offerDto
  .extend({
    id: z.string(),
    status: z.enum(['active', 'repaid']),
    owedMMK: z.int(),
    takenAt: timeField(),
    repaidAt: timeField().nullable(),
  })
  .meta({ id: 'Loan' });

export const loanStatusDto = listOf(loanDto)
  .extend({
    eligibility: z.enum(['eligible', 'loanOutstanding', 'subscriptionTooNew']),
    eligibleAt: timeField(),
    terms: loanTermsDto,
  })
  .meta({ id: 'LoanStatus' });

export function presentLoan({ id, amountMMK, feeMMK, owedMMK, takenAt, repaidAt }) {
  const status = owedMMK > 0 ? 'active' : 'repaid';
  return { id, status, amountMMK, feeMMK, owedMMK, takenAt, repaidAt };
}
