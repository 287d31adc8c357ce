import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { normalizeDigits } from '../../contract/digits.js';
import { operatorErrors } from './operators.errors.js';

export const ON_NET_OPERATOR = 'Seinpan';

/** Matched in order against the national form, with its leading 0. */
const OPERATOR_PATTERNS = [
  ['MPT', /^(09\d{7}|094\d{7,8}|09(61|73|91)\d{6}|09(25|26|88|89)\d{7})$/],
  ['MEC', /^(093\d{7}|0934\d{7})$/],
  ['Mytel', /^096\d{8}$/],
  ['ATOM', /^(09740\d{6}|097[5-9]\d{7})$/],
  ['Ooredoo', /^099[4-8]\d{7}$/],
];
const REPEATED_COUNTRY_CODE = /^\+?95(?=959\d{7,9}$)/;

export const OPERATORS = [ON_NET_OPERATOR, ...OPERATOR_PATTERNS.map(([operator]) => operator)];

const toNationalNumber = (msisdn) => msisdn.replace('+95', '0');

function parseMobileNumber(digits) {
  const number = parsePhoneNumberFromString(digits, { defaultCountry: 'MM', extract: false });
  return number?.country === 'MM' && number.getType() === 'MOBILE' ? number.number : undefined;
}

/** Returns the E.164 form of a Myanmar mobile number as typed, or undefined. */
export function parseMsisdn(text) {
  const digits = normalizeDigits(text);
  if (!/^\+?\d+$/.test(digits)) return undefined;
  return parseMobileNumber(digits) ?? parseMobileNumber(digits.replace(REPEATED_COUNTRY_CODE, '+'));
}

export function isOnNet(context, msisdn) {
  const nationalNumber = toNationalNumber(msisdn);
  return context.config.ON_NET_PREFIXES.some((prefix) => nationalNumber.startsWith(prefix));
}

export function getOperator(context, msisdn) {
  if (isOnNet(context, msisdn)) return ON_NET_OPERATOR;
  const nationalNumber = toNationalNumber(msisdn);
  const match = OPERATOR_PATTERNS.find(([, pattern]) => pattern.test(nationalNumber));
  if (!match) throw operatorErrors.MSISDN_INVALID();
  return match[0];
}
