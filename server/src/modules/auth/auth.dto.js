import { z } from 'zod';
import { msisdnField } from '../operators/operators.dto.js';
import { otpCodeField, otpSentDto } from '../otp/otp.dto.js';
import { createUserDto } from '../users/users.dto.js';

export const otpRequestBody = z.strictObject({
  msisdn: msisdnField(),
  purpose: z.enum(['signIn']).default('signIn'),
});

export const otpVerifyBody = otpRequestBody.extend({ code: otpCodeField() });

export const otpRequestDto = otpSentDto.extend({ msisdn: z.string() });

export const createSignInDto = (modules) =>
  z.object({ token: z.string(), user: createUserDto(modules) });
