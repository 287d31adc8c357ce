import { z } from 'zod';
import { integerField, listOf, textField } from '../../shared/http/fields.js';
import { msisdnField } from '../operators/operators.dto.js';
import { transactionDto } from '../transactions/transactions.dto.js';
import { DAILY_LIMIT_MMK } from '../wallet/daily-limit.service.js';
import { walletPinField } from '../wallet/wallet.dto.js';

export const MAX_NOTE_LENGTH = 80;

export const transferPreviewBody = z.strictObject({
  toMsisdn: msisdnField(),
  amountMMK: integerField({ min: 1, max: DAILY_LIMIT_MMK }),
});

export const transferBody = transferPreviewBody.extend({
  note: textField({ maxLength: MAX_NOTE_LENGTH, allowsEmpty: true }).optional(),
  walletPin: walletPinField(),
});

const recipientDto = z.object({ msisdn: z.string(), maskedName: z.string() });

export const recipientsDto = listOf(recipientDto);

export const transferPreviewDto = recipientDto.extend({ isDuplicate: z.boolean() });

export const transferDto = transactionDto.extend({
  senderMsisdn: z.string(),
  senderName: z.string(),
  recipientName: z.string(),
  note: z.string().optional(),
  walletBalanceMMK: z.int(),
});

export const transferConfigDto = z.object({
  maxNoteLength: z.int(),
});
