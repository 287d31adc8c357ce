const { networkInterfaces } = require('node:os');
const { concurrently } = require('concurrently');

const apiPort = Number(process.env.PORT ?? 3000);
const previewPort = apiPort + 2;
const metroPort = apiPort + 3;

function getLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? '127.0.0.1'
  );
}

const phoneHost = getLanAddress();
const expoEnv = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_METRO_LAZY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  BROWSER: 'none',
};

console.log(`Preview    http://localhost:${previewPort}`);
console.log(
  `Phone      exp://${phoneHost}:${metroPort} (Expo Go or a development build, on this network)`,
);

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'node server/dev/main.js',
      // A phone reaches the API over the local network. The simulator stays on loopback.
      env: { HOST: process.env.HOST ?? '0.0.0.0', PORT: apiPort, SIMULATOR_PORT: apiPort + 1 },
    },
    {
      name: 'phone',
      command: `expo start --port ${metroPort}`,
      env: {
        ...expoEnv,
        EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? `http://${phoneHost}:${apiPort}`,
      },
    },
    { name: 'preview', command: `expo start dev --port ${previewPort}`, env: expoEnv },
  ],
  { killOthersOn: ['failure', 'success'] },
);
result.catch(() => (process.exitCode = 1));
