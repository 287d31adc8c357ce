import { test as baseTest, expect } from '@playwright/test';
import { API_URL, PREVIEW_URL } from './environment';

const isForeignUrl = (url) =>
  url.protocol.startsWith('http') && ![API_URL, PREVIEW_URL].includes(url.origin);

/** Every test also fails on an uncaught error and on a request to any host but the API's. */
export const test = baseTest.extend({
  guards: [
    async ({ context }, runTest) => {
      const problems = [];
      context.on('weberror', (webError) => problems.push(webError.error().stack));
      await context.route(isForeignUrl, (route) => {
        problems.push(`Request to ${route.request().url()}`);
        return route.abort();
      });
      await runTest();
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
