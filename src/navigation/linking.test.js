import { SCREEN_PATHS, buildScreenLink } from '../lib/contract';
import { TAB_NAMES, resolveLink } from './linking';
import { stackRoutes } from './stackRoutes';

test.each(Object.keys(SCREEN_PATHS))(
  'the link to %s resolves to a registered screen',
  (screenName) => {
    const params = { transactionId: '1', offerId: '1', orderId: '1' };

    const route = resolveLink(buildScreenLink(screenName, params));

    expect(route.name).toBe(screenName);
    expect([...TAB_NAMES, ...Object.keys(stackRoutes)]).toContain(screenName);
  },
);
