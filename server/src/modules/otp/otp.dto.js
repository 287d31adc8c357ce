import { z } from 'zod';
import { OTP_DIGIT_COUNT } from '../../contract/digit-counts.js';
import { digitsField } from '../../shared/http/fields.js';

export const otpCodeField = () => digitsField(OTP_DIGIT_COUNT);

export const otpSentDto = z.object({ resendAfterSeconds: z.int() });
