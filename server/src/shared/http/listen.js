import { once } from 'node:events';
import { promisify } from 'node:util';

/** Starts `app`. `close` stops accepting connections and waits for the requests in progress. */
export async function startHttpServer(app, { host, port }) {
  const server = app.listen(port, host);
  await once(server, 'listening');
  return {
    url: `http://${host}:${server.address().port}`,
    close: promisify(server.close.bind(server)),
  };
}
