import { TEST_WALLET_PIN } from '../../dev/factories/wallets.js';
import { createApiClient } from '../support/api-client.js';
import { countOutcomes, runConcurrently } from '../support/concurrency.js';
import { startServerProcess } from '../support/processes.js';
import { useTestServer } from '../support/test-server.js';
import { waitUntil } from '../support/wait-until.js';
import { WRONG_WALLET_PIN, createWalletUser } from '../support/wallets.js';

const server = useTestServer();

describe('across two API processes', () => {
  let processes;
  let sender;
  let recipient;

  beforeEach(async () => {
    server.clock.set(new Date());
    [sender, recipient] = await runConcurrently(2, () => createWalletUser(server));
    processes = await runConcurrently(2, () => startServerProcess('src/main.js', server.env));
  });

  afterEach(() => Promise.all(processes.map((apiProcess) => apiProcess.stop())));

  function sendTransfers(transferCount, walletPin) {
    const order = { toMsisdn: recipient.msisdn, amountMMK: 100, walletPin };
    return runConcurrently(transferCount, (index) =>
      createApiClient(processes[index % 2].url, sender.token).pay('/wallet/transfers', order),
    );
  }

  function countLogLines(text) {
    return processes.flatMap(({ logLines }) => logLines).filter((line) => line.includes(text))
      .length;
  }

  test('50 concurrent wrong PINs get exactly 3 comparisons', async () => {
    const responses = await sendTransfers(50, WRONG_WALLET_PIN);

    await waitUntil(() => countLogLines('/wallet/transfers') === 50);
    expect(countLogLines('Wallet PIN mismatch')).toBe(3);
    expect(countOutcomes(responses)).toEqual({ WALLET_PIN_INCORRECT: 2, WALLET_LOCKED: 48 });
  });

  test('50 concurrent correct PINs lock nobody out', async () => {
    const responses = await sendTransfers(50, TEST_WALLET_PIN);

    expect(countOutcomes(responses)).toEqual({ OK: 50 });
    expect(await sender.getWallet()).toMatchObject({ status: 'active', attemptsLeft: 3 });
  });
});
