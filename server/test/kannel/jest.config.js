export default { transform: {}, testMatch: ['<rootDir>/*.kannel.js'], testTimeout: 30_000 };
