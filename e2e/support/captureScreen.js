import { i18n } from '../../src/i18n';
import { openApp, waitForContent } from './app';
import { findAxeViolations, findRawText, findSmallTargets } from './audit';
import { API_URL } from './environment';
import { getTestLogin } from './simulator';
import { expect, test } from './test';

const LANGUAGES = ['en', 'my'];
const THEMES = ['dark', 'light'];
const WIDTHS = [390, 320];
const LARGE_FONT_SCALE = 1.3;
const SETTLE_MS = 350;

const PREPARE_BY_STATE = {
  content: { after: waitForContent },
  loading: { before: (page) => page.route(`${API_URL}/**`, () => {}) },
  error: {
    before: (page) => page.route(`${API_URL}/**`, (route) => route.fulfill({ status: 502 })),
    after: waitForContent,
  },
  'large-text': {
    async after(page) {
      await waitForContent(page);
      await enlargeText(page);
    },
  },
  offline: {
    async after(page) {
      await waitForContent(page);
      await page.context().setOffline(true);
    },
  },
};

/** Imitates a phone's font scale, which a browser does not apply. */
function enlargeText(page) {
  return page.locator('[dir=auto]').evaluateAll((elements, scale) => {
    for (const { style } of elements.filter((element) => element.style.lineHeight)) {
      style.fontSize = `${parseFloat(style.fontSize) * scale}px`;
      style.lineHeight = `${parseFloat(style.lineHeight) * scale}px`;
    }
  }, LARGE_FONT_SCALE);
}

async function captureVariants(page, name, language, height) {
  const shots = [];
  for (const colorScheme of THEMES) {
    await page.emulateMedia({ colorScheme });
    for (const width of WIDTHS) {
      await page.setViewportSize({ width, height });
      await page.waitForTimeout(SETTLE_MS);
      const image = await page.screenshot({
        path: `screenshots/${name}/${language}-${colorScheme}-${width}.png`,
      });
      shots.push(image);
    }
    // Each language audits one theme, which covers both.
    if (THEMES.indexOf(colorScheme) === LANGUAGES.indexOf(language)) {
      const problems = [
        await findAxeViolations(page),
        await findSmallTargets(page),
        await findRawText(page),
      ].flat();
      expect.soft(problems, `${name} in ${language}`).toEqual([]);
    }
  }
  return shots;
}

async function saveContactSheet(page, name, shotRows) {
  const toImage = (shot) =>
    `<img src="data:image/png;base64,${shot.toString('base64')}" style="margin:4px">`;
  const rows = shotRows.map(
    (shots) => `<div style="display:flex">${shots.map(toImage).join('')}</div>`,
  );
  await page.setViewportSize({ width: 1452, height: 100 });
  await page.setContent(`<body style="margin:0;background:#666">${rows.join('')}</body>`);
  await page.screenshot({ path: `screenshots/${name}.png`, fullPage: true });
}

async function captureLanguage(page, name, state, language, scene) {
  const { path, arrange = () => getTestLogin('regular'), act, height = 844 } = scene;
  const { before, after } = PREPARE_BY_STATE[state];
  const subscriber = await arrange(page);
  await before?.(page);
  await openApp(page, subscriber, {
    path,
    language: scene.hasLanguage === false ? null : language,
    theme: 'system',
  });
  await page.getByRole('button').first().waitFor();
  await act?.(page, i18n.getFixedT(language), subscriber);
  await after?.(page);
  return captureVariants(page, name, language, height);
}

/**
 * Captures and audits one scene in both languages, both themes and two widths, and writes its contact
 * sheet to screenshots/<name>.png.
 * @param {object} scene
 * @param {string} [scene.path] A deep-link path.
 * @param {Function} [scene.arrange] `(page)`: resolves to the signed-in subscriber, or to undefined.
 * @param {Function} [scene.act] `(page, t, subscriber)`: brings the app to the scene.
 * @param {('loading'|'error'|'offline'|'large-text')[]} [scene.states] Further states to capture.
 * @param {string} [scene.state] Replaces the content state.
 * @param {number} [scene.height] Shows all of a long screen.
 */
export function captureScreen(sceneName, scene = {}) {
  const { state: mainState = 'content', states = [] } = scene;
  for (const state of [mainState, ...states]) {
    const name = state === mainState ? sceneName : `${sceneName}-${state}`;
    test(name, async ({ context }) => {
      test.slow();
      const shotRows = [];
      for (const language of LANGUAGES) {
        const page = await context.newPage();
        shotRows.push(await captureLanguage(page, name, state, language, scene));
        await context.setOffline(false);
        // The next language starts with empty storage, after this page can no longer write to it.
        await page.goto('/metadata.json');
        await page.evaluate(() => localStorage.clear());
        await page.close();
      }
      await saveContactSheet(await context.newPage(), name, shotRows);
    });
  }
}
