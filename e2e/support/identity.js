import { expect } from '@playwright/test';
import { getField } from './app';
import { createSubscriber, getLastCode, runAction } from './simulator';

/** Creates a subscriber and links it to `owner`. Resolves to `{msisdn, token, linkId}`. */
export async function createLinkedSubscriber(owner, nickname, options) {
  const holder = await createSubscriber(options);
  const link = { ownerMsisdn: owner.msisdn, msisdn: holder.msisdn, nickname };
  const { id } = await runAction('linkNumber', link);
  return { ...holder, linkId: id };
}

/** Resolves to the new session, as `{token}`. */
export const signInDevice = ({ msisdn }, deviceName) =>
  runAction('signInDevice', { msisdn, deviceName });

/** Waits for code entry and types the last code that `recipient` received. */
export async function enterSentCode(page, recipient, label = 'Verification code') {
  await expect(getField(page, label)).toBeVisible();
  await getField(page, label).fill(await getLastCode(recipient));
}
