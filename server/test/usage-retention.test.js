import { SEINPAN_PACKS } from '../dev/data/packs.js';
import { buyPack } from '../dev/factories/subscribers.js';
import { reportUsage } from '../dev/factories/usage.js';
import { DAY_MS } from '../src/contract/myanmar-time.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

describe.each([
  { jobName: 'pruneUsageRecords', table: 'usage_records', retentionDays: 90 },
  { jobName: 'pruneUsageDays', table: 'usage_days', retentionDays: 400 },
  { jobName: 'pruneBuckets', table: 'buckets', retentionDays: 91 },
])('$jobName', ({ jobName, table, retentionDays }) => {
  test.each([
    { ageDays: retentionDays, expectedRowCount: 1 },
    { ageDays: retentionDays + 1, expectedRowCount: 0 },
  ])('leaves $expectedRowCount rows after $ageDays days', async ({ ageDays, expectedRowCount }) => {
    const subscriber = await server.createSubscriber({ mainMMK: 1000 });
    await buyPack(server.context, subscriber, SEINPAN_PACKS['daily-1']);
    await reportUsage(server.context, subscriber, { dataMB: 1 });
    server.clock.advance(ageDays * DAY_MS);

    await server.runJob(jobName);

    const rows = await server.queryRows(
      `select from ${table} where subscription_id = '${subscriber.subscriptionId}'`,
    );
    expect(rows).toHaveLength(expectedRowCount);
  });
});
