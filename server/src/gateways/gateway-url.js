/**
 * Returns `{url, authHeaders}`, with the credentials before the host moved to a Basic Authorization
 * header. fetch refuses such a URL, and quotes all of it in its error.
 */
export function parseGatewayUrl(gatewayUrl) {
  const url = new URL(gatewayUrl);
  const { username, password } = url;
  const credentials = Buffer.from(decodeURIComponent(`${username}:${password}`));
  return {
    url: Object.assign(url, { username: '', password: '' }),
    authHeaders: username ? { Authorization: `Basic ${credentials.toString('base64')}` } : {},
  };
}
