import { i18n } from '../../src/i18n';
import { callApi } from './simulator';

const toStoredValue = (state) => JSON.stringify({ state, version: 1 });

/** Opens the app at `path` on a phone where `subscriber`, if given, is already signed in. */
export async function openApp(
  page,
  subscriber,
  { path = '/', language = 'en', theme = 'dark' } = {},
) {
  const entries = { 'seinpan.preferences': toStoredValue({ language, theme }) };
  if (subscriber) {
    const { id, msisdn } = await callApi(subscriber, 'GET', '/me');
    entries['seinpan.token'] = subscriber.token;
    entries['seinpan.account'] = toStoredValue({ user: { id, msisdn }, activeMsisdn: msisdn });
  }
  await page.addInitScript((initialEntries) => {
    if (localStorage.length === 0) Object.assign(localStorage, initialEntries);
  }, entries);
  await page.goto(path);
}

/** Finds the button with exactly this name on the current screen or its open sheet. */
export const getButton = (page, name) => page.getByRole('button', { name, exact: true }).last();

export const tap = (page, name) => getButton(page, name).click();

/** Finds a row or card by the start of its text. */
export const tapRow = (page, title) =>
  page.getByRole('button').filter({ hasText: title }).last().click();

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const getField = (page, name) => page.getByRole('textbox', { name, exact: true }).last();

/** Finds visible text. Screens below the current one stay in the page, hidden. */
export const getText = (page, text) => page.getByText(text).filter({ visible: true }).last();

/** Finds a large amount by its spoken text, such as `2,700 MMK`. */
export const getAmount = (page, name) => page.getByRole('img', { name, exact: true }).last();

export async function enterPin(page, pin) {
  for (const digit of pin) await tap(page, digit);
}

/** Waits until no skeleton is on screen. */
export function waitForContent(page) {
  return page.waitForFunction(
    (labels) =>
      ![...document.querySelectorAll('[role=progressbar]')].some(({ ariaLabel }) =>
        labels.includes(ariaLabel),
      ),
    ['en', 'my'].map((lng) => i18n.t('common.loading', { lng })),
  );
}
