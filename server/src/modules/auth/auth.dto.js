import { z } from 'zod';
import { altNumberDto } from '../alt-numbers/alt-numbers.dto.js';
import { linkedAccountDto, nicknameField } from '../linked-accounts/linked-accounts.dto.js';
import { msisdnField } from '../operators/operators.dto.js';
import { otpCodeField, otpSentDto } from '../otp/otp.dto.js';
import { deviceNameField } from '../sessions/sessions.dto.js';
import { createUserDto } from '../users/users.dto.js';
import { PURPOSES } from './purposes.service.js';

export const otpRequestBody = z.strictObject({
  msisdn: msisdnField(),
  purpose: z.enum(PURPOSES).default('signIn'),
});

export const otpVerifyBody = otpRequestBody.extend({
  code: otpCodeField(),
  deviceName: deviceNameField().optional().describe('For signIn: shown in the list of devices'),
  nickname: nicknameField().optional().describe('For linkAccount; the default is the number'),
});

export const otpRequestDto = otpSentDto.extend({ msisdn: z.string() });

export const createOtpVerifyDto = (modules) =>
  z.union([
    z.object({ token: z.string(), user: createUserDto(modules) }),
    z.object({ linkedAccount: linkedAccountDto }),
    z.object({ altNumber: altNumberDto }),
  ]);
