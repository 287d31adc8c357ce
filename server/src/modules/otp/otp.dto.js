import { z } from 'zod';
import { digitsField } from '../../shared/http/fields.js';
import { OTP_DIGIT_COUNT } from './otp.service.js';

export const otpCodeField = () => digitsField(OTP_DIGIT_COUNT);

export const otpSentDto = z.object({ resendAfterSeconds: z.int() });
