import { createHmac, hash, randomBytes, randomInt } from 'node:crypto';

const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const SECRET_FIELD = /pin$|code$|token|nrc/i;

/** Tells whether the value of a request field must stay out of messages and the audit log. */
export const isSecretField = (name) => SECRET_FIELD.test(name);

function generateText(alphabet, length) {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

export const generateDigits = (length) => generateText('0123456789', length);

/** Generates a code without look-alike characters, for people to read out or type. */
export const generateCode = (length) => generateText(CODE_ALPHABET, length);

export const generateToken = () => randomBytes(32).toString('base64url');

/** Hashes a 256-bit token, whose entropy makes a key unnecessary. */
export const hashToken = (token) => hash('sha256', token, 'base64url');

/** Hashes a low-entropy secret under SECRET_KEY. `scope` separates the uses of that key. */
export function hashSecret(context, scope, secret) {
  return createHmac('sha256', context.config.SECRET_KEY)
    .update(`${scope}\n${secret}`)
    .digest('base64url');
}
