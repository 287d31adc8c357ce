import { closeContext, createContext } from '../src/shared/context.js';
import { runTransaction } from '../src/shared/db/database.js';
import { useTestServer } from './support/test-server.js';

const QUERY_CANCELED = '57014';

const server = useTestServer();
const contexts = [];

function createShortTimeoutContext(options) {
  const config = { ...server.context.config, API_STATEMENT_TIMEOUT_MS: 100 };
  contexts.push(createContext({ ...server.context, config, ...options }));
  return contexts.at(-1);
}

afterEach(() => closeContext(contexts.pop()));

test('an API statement is cancelled after API_STATEMENT_TIMEOUT_MS', async () => {
  const { db } = createShortTimeoutContext();

  await expect(db.execute('select pg_sleep(30)')).rejects.toMatchObject({
    cause: { code: QUERY_CANCELED },
  });
});

test('a job statement has its own timeout', async () => {
  const { db } = createShortTimeoutContext({ runsJobs: true });

  const { rows } = await db.execute('show statement_timeout');

  expect(rows).toEqual([{ statement_timeout: '30min' }]);
});

test('the pool recovers from a connection that is dropped inside a transaction', async () => {
  const context = createShortTimeoutContext({ runsJobs: true });
  const dropConnection = ({ db }) => db.execute('select pg_terminate_backend(pg_backend_pid())');
  await expect(runTransaction(context, dropConnection)).rejects.toThrow();

  const { rows } = await context.db.execute('select 1 as value');

  expect(rows).toEqual([{ value: 1 }]);
});
