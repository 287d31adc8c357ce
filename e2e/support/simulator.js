import { API_URL, SIMULATOR_URL } from './environment';

async function fetchJson(url, { method = 'GET', headers, body } = {}) {
  const response = await fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} answered ${response.status}: ${text}`);
  return text && JSON.parse(text);
}

/** Runs an action of server/dev/simulator/panels. */
export const runAction = (name, values = {}) =>
  fetchJson(`${SIMULATOR_URL}/actions/${name}`, { method: 'POST', body: values });

/** Resolves to a new signed-in number, as `{msisdn, token}`. */
export const createSubscriber = (options) => runAction('createSubscriber', options);

/** Resolves to a seeded number. Tests share these, so they must not change them. */
export const getTestLogin = (login) => runAction('signInTestLogin', { login });

/** Calls the API as `subscriber`, outside the app. */
export function callApi({ token }, method, path, body) {
  const headers = { Authorization: `Bearer ${token}`, 'Idempotency-Key': crypto.randomUUID() };
  return fetchJson(`${API_URL}${path}`, { method, headers, body });
}

export const getBalance = async (subscriber) => (await callApi(subscriber, 'GET', '/home')).balance;

export async function listMessagesTo(recipient) {
  const messages = await fetchJson(`${SIMULATOR_URL}/messages`);
  return messages.filter((message) => message.to === recipient);
}

export async function getLastCode(recipient) {
  const messages = await listMessagesTo(recipient);
  return messages.flatMap(({ text }) => text.match(/\b\d{6}\b/) ?? []).at(-1);
}
