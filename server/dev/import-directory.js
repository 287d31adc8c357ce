import { readdirSync } from 'node:fs';

/** Returns the default export of each script in `directoryUrl`, in file name order. */
export async function importDirectory(directoryUrl) {
  const defaultExports = [];
  for (const fileName of readdirSync(directoryUrl).sort()) {
    defaultExports.push((await import(new URL(fileName, directoryUrl).href)).default);
  }
  return defaultExports;
}
