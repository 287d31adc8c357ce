import { fileURLToPath } from 'node:url';
import cors from 'cors';
import express from 'express';
import QRCode from 'qrcode';
import { parseInput } from '../../src/shared/http/validation.js';
import { serializeError } from '../../src/shared/logger.js';
import { importDirectory } from '../import-directory.js';

const LOOPBACK_HOST = /^(https?:\/\/)?(localhost|127\.0\.0\.1)(:\d+)?$/;

/**
 * Plays the operator's network and staff. Each file in panels/ exports `{title, actions}`, where an
 * action is `{label, fields, schema, run(context, values, standIns)}` and `fields` holds the form's
 * initial values. A result's `qrPayload` is also returned as a picture.
 */
export async function createSimulator(context, standIns) {
  const panels = await importDirectory(new URL('./panels/', import.meta.url));
  const actions = Object.assign({}, ...panels.map((panel) => panel.actions));
  const app = express();

  app.use((request, response, next) => {
    if (LOOPBACK_HOST.test(request.headers.host)) next();
    else
      response.status(403).json({ message: 'The simulator answers on loopback host names only' });
  });
  app.use(cors({ origin: LOOPBACK_HOST }), express.json());
  app.use(express.static(fileURLToPath(new URL('./public', import.meta.url))));

  app.get('/panels', (request, response) => {
    const describeActions = (panel) =>
      Object.entries(panel.actions).map(([name, { label, fields }]) => ({ name, label, fields }));
    response.json(panels.map((panel) => ({ title: panel.title, actions: describeActions(panel) })));
  });
  app.get('/messages', (request, response) => response.json(standIns.outbox.messages));
  app.post('/actions/:name', async (request, response) => {
    try {
      const action = actions[request.params.name];
      const values = parseInput(action.schema, request.body, 'body');
      const result = (await action.run(context, values, standIns)) ?? {};
      const qrImage =
        result.qrPayload && (await QRCode.toDataURL(result.qrPayload, { width: 240 }));
      response.json({ ...result, qrImage });
    } catch (error) {
      response.status(400).json({ message: serializeError(error).message });
    }
  });
  return app;
}
