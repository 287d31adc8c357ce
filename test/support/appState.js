import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { settleApp } from './renderApp';

/** Calls each AppState listener of `eventName` that is still subscribed. */
export async function emitAppStateEvent(eventName, state) {
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter(
    ([name], index) => name === eventName && results[index].value.remove.mock.calls.length === 0,
  );
  act(() => activeCalls.forEach(([, listener]) => listener(state)));
  await settleApp();
}
