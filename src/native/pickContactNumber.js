import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { Platform } from 'react-native';

/** Resolves to the first number of the contact that the user picks, or undefined on cancel. */
export async function pickContactNumber() {
  const { granted } = await requestPermissionsAsync();
  if (!granted) throw new Error(`The contacts permission is denied on ${Platform.OS}`);

  const contact = await Contact.presentPicker();
  const phones = await contact?.getPhones();
  return phones?.[0]?.number;
}
