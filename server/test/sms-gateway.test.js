import express from 'express';
import { createSmsGateway } from '../src/gateways/sms.gateway.js';
import { startHttpServer } from '../src/shared/http/listen.js';

const MESSAGE = { to: '+959650123456', text: '048213 is your code' };

let httpServer;

async function connectTo(handleRequest, credentials = '') {
  httpServer = await startHttpServer(express().use(handleRequest), { host: '127.0.0.1', port: 0 });
  const url = `${httpServer.url.replace('//', `//${credentials}`)}/cgi-bin/sendsms?password=secret`;
  return createSmsGateway({ SMS_GATEWAY_URL: url });
}

afterEach(() => httpServer.close());

test('credentials before the host are sent as Basic authorization', async () => {
  let authorization;
  const gateway = await connectTo((request, response) => {
    authorization = request.get('Authorization');
    response.sendStatus(202);
  }, 'seinpan:p%40ss@');

  await gateway.sendSms(MESSAGE);

  expect(authorization).toBe(`Basic ${btoa('seinpan:p@ss')}`);
});

test('the error for a refused message quotes neither the text nor the password', async () => {
  const gateway = await connectTo((request, response) => response.status(403).send(request.url));

  const error = await gateway.sendSms(MESSAGE).catch((cause) => cause);

  expect(error.message).toBe('SMS_GATEWAY_URL answered HTTP 403');
});
