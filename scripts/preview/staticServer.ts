import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

const CONTENT_TYPES: Partial<Record<string, string>> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.wasm': 'application/wasm',
};

export interface RunningServer {
  url: string;
  close: () => Promise<void>;
}

async function readFilesByUrlPath(directory: string): Promise<Map<string, Buffer>> {
  const files = new Map<string, Buffer>();
  for (const entry of await readdir(directory, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile()) continue;
    const filePath = path.join(entry.parentPath, entry.name);
    const segments = path.relative(directory, filePath).split(path.sep);
    files.set(encodeURI(`/${segments.join('/')}`), await readFile(filePath));
  }
  return files;
}

/** Serves a snapshot of `directory` from memory, on a free loopback port. */
export async function serveDirectory(directory: string): Promise<RunningServer> {
  const files = await readFilesByUrlPath(directory);
  const server = createServer((request, response) => {
    const [requestPath = '/'] = request.url?.split('?') ?? [];
    const urlPath = requestPath === '/' ? '/index.html' : requestPath;
    const content = files.get(urlPath);
    const contentType = CONTENT_TYPES[path.extname(urlPath)] ?? 'application/octet-stream';
    response.writeHead(content === undefined ? 404 : 200, { 'Content-Type': contentType }).end(content);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
