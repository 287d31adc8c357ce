import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createMailGateway } from '../src/gateways/mail.gateway.js';
import { useTestServer } from './support/test-server.js';

const UNKNOWN_MAILBOX = 'unknown@example.com';

const server = useTestServer();
const receivedMails = [];

const smtpServer = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onRcptTo({ address }, session, callback) {
    callback(address === UNKNOWN_MAILBOX ? new Error('No such mailbox') : undefined);
  },
  async onData(stream, session, callback) {
    receivedMails.push(await simpleParser(stream));
    callback();
  },
});

beforeAll(async () => {
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const SMTP_URL = `smtp://127.0.0.1:${listener.address().port}`;
  server.gateways.mail = createMailGateway({ ...server.context.config, SMTP_URL });
});

afterAll(() => new Promise((resolve) => smtpServer.close(resolve)));

test('the code that arrives by SMTP verifies the address', async () => {
  const subscriber = await server.createSubscriber();
  await subscriber.post('/me/email/code', { email: ' Thiri@Example.com ' }).expect(200);
  const [code] = receivedMails.at(-1).text.match(/\d{6}/);

  const response = await subscriber.put('/me/email', { email: 'thiri@example.com', code });

  expect(response.body.email).toBe('thiri@example.com');
});

test('a mail goes from MAIL_FROM to the given address', async () => {
  const subscriber = await server.createSubscriber();

  await subscriber.post('/me/email/code', { email: 'min@example.com' });

  expect(receivedMails.at(-1)).toMatchObject({
    from: { value: [{ name: 'Seinpan', address: 'no-reply@seinpan.example' }] },
    to: { text: 'min@example.com' },
  });
});

test('a Burmese mail arrives intact', async () => {
  const subscriber = await server.createSubscriber();

  await subscriber
    .post('/me/email/code', { email: 'mya@example.com' })
    .set('Accept-Language', 'my');

  expect(receivedMails.at(-1)).toMatchObject({
    subject: 'စိန်ပန်းအတွက် သင့်အီးမေးလ်ကို အတည်ပြုပါ',
    text: expect.stringContaining('ကုဒ် ဖြစ်ပါသည်။'),
  });
});

test('a recipient that the SMTP server rejects is reported', async () => {
  const subscriber = await server.createSubscriber();

  const response = await subscriber.post('/me/email/code', { email: UNKNOWN_MAILBOX });

  expect(response.body.code).toBe('OTP_DELIVERY_FAILED');
});
