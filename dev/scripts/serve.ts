import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import sirv from 'sirv';

/** Serves a web build on a free port until the process ends, and gives its origin. */
export async function serve(folder: string): Promise<string> {
  if (!existsSync(join(folder, 'index.html'))) {
    throw new Error(`There is no web build in ${folder}. Run "npm run build:preview".`);
  }
  const server = createServer(sirv(folder, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  server.unref();
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
