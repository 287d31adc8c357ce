import AsyncStorage from '@react-native-async-storage/async-storage';
import { setNativeModules } from './nativeModules';
import { queryClient } from './queryCache';
import { clearSession, startSession } from './session';
import { savePayment, usePaymentsStore } from './stores/paymentsStore';

const SESSION = { token: 'token-2', user: { id: 'user-2', msisdn: '+959650777888' } };
const secureStore = { setItemAsync: jest.fn(), deleteItemAsync: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  setNativeModules({ secureStore });
});

test('a response cached after a sign-out does not reach the next session', async () => {
  await clearSession();
  queryClient.setQueryData(['wallet'], { balanceMMK: 248_000 });

  await startSession(SESSION);

  expect(queryClient.getQueryData(['wallet'])).toBeUndefined();
});

test('a payment stored after a sign-out does not reach the next session', async () => {
  await clearSession();
  await savePayment({ id: 'payment-1' });

  await startSession(SESSION);

  expect(usePaymentsStore.getState().payments).toEqual({});
});

test('a sign-out erases the token when AsyncStorage rejects', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await clearSession();

  expect(secureStore.deleteItemAsync).toHaveBeenCalled();
});
