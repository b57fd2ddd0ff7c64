import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

/**
 * Returns PREVIEW_URL when it is set. Otherwise exports the preview, serves it on a free port
 * until the process exits, and returns that URL.
 */
export async function resolvePreviewUrl(): Promise<string> {
  if (process.env.PREVIEW_URL) return process.env.PREVIEW_URL;

  execSync('npm run export:preview', { cwd: PROJECT_DIRECTORY, stdio: 'inherit' });
  const server = createServer(sirv(path.join(PROJECT_DIRECTORY, 'dev/dist'), { single: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  server.unref();
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
