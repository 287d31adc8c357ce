import { createSmsGateway } from '../../src/gateways/sms.gateway.js';
import { SENDSMS_URL, startKannel } from './kannel-process.js';

const RECIPIENT = '+959650123456';

const createGateway = (password) =>
  createSmsGateway({ SMS_GATEWAY_URL: `${SENDSMS_URL}&password=${password}` });
const gateway = createGateway('test-password');
let kannel;

beforeAll(async () => {
  kannel = await startKannel();
});

afterAll(() => kannel.stop());

test('an English message arrives intact', async () => {
  const text = '048213 is your Seinpan code. Top-up: 5,000 MMK + 10% & more, dial *124#';

  await gateway.sendSms({ to: RECIPIENT, text });

  expect(await kannel.receiveSms()).toEqual({ to: RECIPIENT, text, segmentCount: 1 });
});

test('a short Burmese message arrives as one segment', async () => {
  const text = '048213 သည် စိန်ပန်း ကုဒ် ဖြစ်ပါသည်။';

  await gateway.sendSms({ to: RECIPIENT, text });

  expect(await kannel.receiveSms()).toEqual({ to: RECIPIENT, text, segmentCount: 1 });
});

test('a long Burmese message arrives intact in concatenated segments', async () => {
  const text = 'သင့်ဖုန်းနံပါတ်သို့ ၅,၀၀၀ ကျပ် ငွေဖြည့်ပြီးပါပြီ။ လက်ကျန်ငွေ စစ်ရန် *124# ကို ခေါ်ပါ။'.repeat(3);

  await gateway.sendSms({ to: RECIPIENT, text });

  expect(await kannel.receiveSms()).toEqual({ to: RECIPIENT, text, segmentCount: 4 });
});

test('a wrong password is an error', async () => {
  const sending = createGateway('wrong').sendSms({ to: RECIPIENT, text: 'Hello' });

  await expect(sending).rejects.toThrow('SMS_GATEWAY_URL answered HTTP 403');
});
