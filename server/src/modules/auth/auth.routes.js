import { revokeSession } from '../sessions/sessions.service.js';
import { createOtpVerifyDto, otpRequestBody, otpRequestDto, otpVerifyBody } from './auth.dto.js';
import { requestCode, verifyCode } from './purposes.service.js';

export function createAuthRoutes(modules) {
  return [
    {
      method: 'post',
      path: '/auth/otp/request',
      summary: 'Send a one-time code by SMS; every purpose except signIn needs a session',
      access: 'optional',
      body: otpRequestBody,
      response: otpRequestDto,
      handle: (context, { actor, body, language, ip }) =>
        requestCode(context, actor, { ...body, language, ip }),
    },
    {
      method: 'post',
      path: '/auth/otp/verify',
      summary: 'Verify a one-time code; only signIn yields a token',
      access: 'optional',
      body: otpVerifyBody,
      response: createOtpVerifyDto(modules),
      handle: (context, { actor, body, language }) =>
        verifyCode(context, actor, { ...body, language }),
    },
    {
      method: 'post',
      path: '/auth/sign-out',
      summary: 'Revoke the current session',
      access: 'subscriber',
      handle: (context, { actor }) => revokeSession(context, actor, actor.sessionId),
    },
  ];
}
