import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { DAY_MS } from '../../contract/myanmar-time.js';
import { getAttemptStatus, verifyAttempt } from '../limits/attempts.service.js';
import { walletErrors } from './wallet.errors.js';
import * as repository from './wallet.repository.js';

export const MAX_WRONG_PINS = 3;

const LOCK_MS = DAY_MS;
const MAX_CONCURRENT_HASHES = 1;

/** A comparison occupies a core and a database connection, so the excess waits here, holding neither. */
const limitHashing = pLimit(MAX_CONCURRENT_HASHES);

/** The library's defaults are argon2id with OWASP's parameters. */
const buildHashOptions = (context) => ({ secret: Buffer.from(context.config.SECRET_KEY) });

function buildAttemptPolicy(wallet) {
  return {
    key: `wallet-pin:${wallet.id}`,
    maxAttempts: MAX_WRONG_PINS,
    lockMs: LOCK_MS,
    resetsOnSuccess: true,
    createIncorrectError: walletErrors.WALLET_PIN_INCORRECT,
    createLockedError: walletErrors.WALLET_LOCKED,
  };
}

export function hashWalletPin(context, walletPin) {
  return limitHashing(() => hash(walletPin, buildHashOptions(context)));
}

/** Resolves to `{attemptsLeft, lockedUntil}`. */
export function getPinStatus(context, wallet) {
  return getAttemptStatus(context, buildAttemptPolicy(wallet));
}

async function comparePin(context, subscriptionId, walletPin) {
  const wallet = await repository.selectWallet(context.db, subscriptionId);
  if (!wallet.pinHash) throw walletErrors.WALLET_NOT_FOUND();
  if (await verify(wallet.pinHash, walletPin, buildHashOptions(context))) return wallet;

  context.logger.info({ walletId: wallet.id }, 'Wallet PIN mismatch');
  return undefined;
}

/** Resolves to the wallet's row as of the comparison, or throws. Call it outside a transaction. */
export function verifyWalletPin(context, wallet, walletPin) {
  return limitHashing(() =>
    verifyAttempt(context, buildAttemptPolicy(wallet), (context) =>
      comparePin(context, wallet.subscriptionId, walletPin),
    ),
  );
}
