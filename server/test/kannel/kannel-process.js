import assert from 'node:assert';
import { spawn } from 'node:child_process';
import { on, once } from 'node:events';
import { connect } from 'node:net';
import { networkInterfaces } from 'node:os';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { waitUntil } from '../support/wait-until.js';

const CONFIG_PATH = fileURLToPath(new URL('./kannel.conf', import.meta.url));
const FAKE_SMSC_PORT = 10000;

export const SENDSMS_URL = 'http://127.0.0.1:13013/cgi-bin/sendsms?username=seinpan';

async function fetchStatus() {
  const response = await fetch('http://127.0.0.1:13000/status.txt?password=test-admin');
  return response.text();
}

const waitForStatus = (pattern) =>
  waitUntil(async () => pattern.test(await fetchStatus().catch(() => '')));

const decodeBytes = (text) => Buffer.from(unescape(text.replaceAll('+', ' ')), 'latin1');

/** Parses `from to text TEXT`, `from to ucs-2 BYTES` or `from to udh BYTES data BYTES`. */
function parseSegment(line) {
  const [, to, type, ...fields] = line.split(' ');
  if (type === 'text') return { to, text: fields.join(' '), index: 1, count: 1 };

  const text = decodeBytes(fields.at(-1)).swap16().toString('utf16le');
  const [count, index] = type === 'udh' ? decodeBytes(fields[0]).subarray(-2) : [1, 1];
  return { to, text, index, count };
}

/** Starts bearerbox and smsbox, and connects to the fake SMSC port to receive what they send. */
export async function startKannel() {
  assert.deepEqual(Object.keys(networkInterfaces()), ['lo'], 'Run this by `npm run test:kannel`');

  const startBox = (name) => spawn(name, ['--verbosity', '4', CONFIG_PATH], { stdio: 'inherit' });
  const bearerbox = startBox('bearerbox');
  await waitForStatus(/FAKE:\d+ \(connecting/);
  const smsbox = startBox('smsbox');
  const socket = connect(FAKE_SMSC_PORT, '127.0.0.1');
  const lines = on(createInterface(socket), 'line');
  await waitForStatus(/smsbox:[^]*FAKE:\d+ \(online/);

  const readSegment = async () => parseSegment((await lines.next()).value[0]);
  return {
    /** Resolves to `{to, text, segmentCount}` of the next message, joined as a phone would. */
    async receiveSms() {
      const segments = [await readSegment()];
      while (segments.length < segments[0].count) segments.push(await readSegment());
      segments.sort((left, right) => left.index - right.index);
      const text = segments.map((segment) => segment.text).join('');
      return { to: segments[0].to, text, segmentCount: segments.length };
    },

    async stop() {
      socket.destroy();
      for (const box of [smsbox, bearerbox]) {
        box.kill('SIGKILL');
        await once(box, 'exit');
      }
    },
  };
}
