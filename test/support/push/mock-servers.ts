import { once } from 'node:events';
import http from 'node:http';
import http2 from 'node:http2';
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { createLoopbackCertificate } from '../loopback-certificate.ts';

/** Records each request and responds with `status` and `body`, until the test ends. */
async function listenOnLoopback(server, { status, body }) {
  const requests = [];
  server.on('request', async (request, response) => {
    requests.push({ path: request.url, headers: request.headers, body: await json(request) });
    response.writeHead(status).end(typeof body === 'object' ? JSON.stringify(body) : (body ?? ''));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return { port: server.address().port, requests };
}

export async function startMockApns(response = { status: 200 }) {
  const certificate = createLoopbackCertificate();
  const { port, requests } = await listenOnLoopback(http2.createSecureServer(certificate), response);
  return { endpoint: { address: `127.0.0.1:${port}`, port, ca: [certificate.cert] }, requests };
}

export async function startMockFcm(response = { status: 200, body: { name: 'projects/card/messages/1' } }) {
  const { port, requests } = await listenOnLoopback(http.createServer(), response);
  return { baseUrl: `http://127.0.0.1:${port}`, requests };
}
