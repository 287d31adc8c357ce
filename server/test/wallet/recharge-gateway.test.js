import express from 'express';
import { createRechargeStandIn } from '../../dev/stand-ins/recharge.js';
import { createRechargeGateway } from '../../src/gateways/recharge.gateway.js';
import { startHttpServer } from '../../src/shared/http/listen.js';

const ORDER = { id: 'r1', msisdn: '+959421234567', operator: 'MPT', amountMMK: 3000, packId: null };

let httpServer;

async function connectTo(app, { credentials = '', timeoutMs } = {}) {
  httpServer = await startHttpServer(express().use('/v1', app), { host: '127.0.0.1', port: 0 });
  const url = `${httpServer.url.replace('//', `//${credentials}`)}/v1/`;
  return createRechargeGateway({ RECHARGE_GATEWAY_URL: url }, { timeoutMs });
}

function createStandIn(mode) {
  const standIn = createRechargeStandIn();
  standIn.setMode(mode);
  return standIn;
}

afterEach(() => httpServer.close());

test('a submission carries the whole order', async () => {
  const standIn = createStandIn('succeed');
  const gateway = await connectTo(standIn.createHttpApp());

  await gateway.submitRecharge(ORDER);

  expect(standIn.recharges.get(ORDER.id)).toMatchObject(ORDER);
});

test("a poll resolves to the gateway's status", async () => {
  const gateway = await connectTo(createStandIn('stall').createHttpApp());
  await gateway.submitRecharge(ORDER);

  expect(await gateway.getRechargeStatus(ORDER.id)).toBe('pending');
});

test('a request without an answer times out', async () => {
  const gateway = await connectTo(createStandIn('timeout').createHttpApp(), { timeoutMs: 100 });

  await expect(gateway.submitRecharge(ORDER)).rejects.toMatchObject({ name: 'TimeoutError' });
});

test("the URL's credentials are sent as Basic authorization", async () => {
  let authorization;
  const recordAuthorization = (request, response) => {
    authorization = request.get('Authorization');
    response.json({ id: ORDER.id, status: 'success' });
  };
  const gateway = await connectTo(recordAuthorization, { credentials: 'seinpan:p%40ss@' });

  await gateway.submitRecharge(ORDER);

  expect(authorization).toBe(`Basic ${btoa('seinpan:p@ss')}`);
});

test.each([
  ['an HTTP error', 500, { id: ORDER.id, status: 'failed' }, /HTTP 500/],
  ['an unknown status', 200, { id: ORDER.id, status: 'declined' }, /status/],
  ['the answer for another recharge', 200, { id: 'r2', status: 'failed' }, /id r2/],
])('%s is not a confirmed failure', async (description, httpStatus, body, expectedMessage) => {
  const gateway = await connectTo((request, response) => response.status(httpStatus).json(body));

  await expect(gateway.submitRecharge(ORDER)).rejects.toThrow(expectedMessage);
});
