import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { Platform } from 'react-native';
import { normalizeDigits } from '../lib/contract';

const MOBILE_PREFIX = /^(\+?95|0)9/;

/** Resolves to the picked contact's first mobile number, else its first number; undefined on cancel. */
export async function pickContactNumber() {
  const { granted } = await requestPermissionsAsync();
  if (!granted) throw new Error(`The contacts permission is denied on ${Platform.OS}`);

  const contact = await Contact.presentPicker();
  const phones = (await contact?.getPhones()) ?? [];
  const numbers = phones.map(({ number }) => number).filter(Boolean);
  return numbers.find((number) => MOBILE_PREFIX.test(normalizeDigits(number))) ?? numbers[0];
}
