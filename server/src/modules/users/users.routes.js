import { otpSentDto } from '../otp/otp.dto.js';
import { deleteAccount, requestDeletionCode } from './deletion.service.js';
import { removeEmail, requestEmailCode, verifyEmail } from './email.service.js';
import {
  createUserDto,
  deleteAccountBody,
  emailCodeBody,
  updateProfileBody,
  verifyEmailBody,
} from './users.dto.js';
import { getProfile, updateProfile } from './users.service.js';

export function createUserRoutes(modules) {
  const userDto = createUserDto(modules).meta({ id: 'User' });
  return [
    {
      method: 'get',
      path: '/me',
      summary: 'Get the profile',
      access: 'subscriber',
      response: userDto,
      handle: (context, { actor }) => getProfile(context, actor.subscriptionId),
    },
    {
      method: 'patch',
      path: '/me',
      summary: 'Change the name or the language',
      access: 'subscriber',
      body: updateProfileBody,
      response: userDto,
      async handle(context, { actor, body }) {
        await updateProfile(context, actor, body);
        return getProfile(context, actor.subscriptionId);
      },
    },
    {
      method: 'post',
      path: '/me/email/code',
      summary: 'Mail a one-time code to a new email address',
      access: 'subscriber',
      body: emailCodeBody,
      response: otpSentDto,
      handle: (context, { actor, body, language }) =>
        requestEmailCode(context, actor, { ...body, language }),
    },
    {
      method: 'put',
      path: '/me/email',
      summary: 'Set the email address with its mailed code',
      access: 'subscriber',
      body: verifyEmailBody,
      response: userDto,
      async handle(context, { actor, body }) {
        await verifyEmail(context, actor, body);
        return getProfile(context, actor.subscriptionId);
      },
    },
    {
      method: 'delete',
      path: '/me/email',
      summary: 'Remove the email address',
      access: 'subscriber',
      handle: (context, { actor }) => removeEmail(context, actor),
    },
    {
      method: 'post',
      path: '/me/deletion/code',
      summary: 'Send the one-time code for deleting the account, unless deletion would be refused',
      access: 'subscriber',
      response: otpSentDto,
      handle: (context, { actor, language }) => requestDeletionCode(context, actor, language),
    },
    {
      method: 'post',
      path: '/me/deletion',
      summary: 'Delete the account; the subscription, its balances and the ledger remain',
      access: 'subscriber',
      body: deleteAccountBody,
      handle: (context, { actor, body }) => deleteAccount(context, actor, body.code),
    },
  ];
}
