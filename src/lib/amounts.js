import { parseInteger } from './contract';

/**
 * Parses an amount of money as typed.
 * @returns {{amountMMK: number} | {error: 'empty' | 'fraction' | 'notNumber' | 'range'}}
 */
export function parseAmount(text, { minMMK = 1, maxMMK }) {
  const { value, error } = parseInteger(text);
  if (error) return { error };
  return value >= minMMK && value <= maxMMK ? { amountMMK: value } : { error: 'range' };
}
