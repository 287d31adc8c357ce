import { revokeSession } from '../sessions/sessions.service.js';
import { createSignInDto, otpRequestBody, otpRequestDto, otpVerifyBody } from './auth.dto.js';
import { requestSignInCode, signIn } from './auth.service.js';

export function createAuthRoutes(modules) {
  return [
    {
      method: 'post',
      path: '/auth/otp/request',
      summary: 'Send a one-time code by SMS',
      access: 'public',
      body: otpRequestBody,
      response: otpRequestDto,
      handle: (context, { body, language, ip }) =>
        requestSignInCode(context, { ...body, language, ip }),
    },
    {
      method: 'post',
      path: '/auth/otp/verify',
      summary: 'Verify a one-time code',
      access: 'public',
      body: otpVerifyBody,
      response: createSignInDto(modules),
      handle: (context, { body, language }) => signIn(context, { ...body, language }),
    },
    {
      method: 'post',
      path: '/auth/sign-out',
      summary: 'Revoke the current session',
      access: 'subscriber',
      handle: (context, { actor }) => revokeSession(context, actor.sessionId),
    },
  ];
}
