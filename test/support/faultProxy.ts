import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';

const ignoreError = () => {};

function matchesEndpoint({ method, url }, endpoint) {
  const pattern = new RegExp(`^${endpoint.path.replace(/:\w+/g, '[^/?]+')}(\\?|$)`);
  return method === endpoint.method && pattern.test(url);
}

/**
 * An HTTP and WebSocket proxy to `targetUrl` that injects faults: `dropRequest`, `dropReply`
 * (after the server has handled the request), `serverError` or `hang`.
 */
export async function startFaultProxy(targetUrl) {
  const connections = new Set();
  let active = {};

  const proxy = createServer((request, response) => {
    const fault = (!active.endpoint || matchesEndpoint(request, active.endpoint)) && active.fault;
    if (fault === 'hang') return;
    if (fault === 'dropRequest') return response.destroy();
    if (fault === 'serverError') return response.writeHead(502).end();

    const { method, headers } = request;
    const upstream = sendRequest(targetUrl + request.url, { method, headers, agent: false });
    upstream.on('error', () => response.destroy());
    upstream.on('response', reply => {
      if (fault === 'dropReply') reply.resume().on('end', () => response.destroy());
      else pipeline(reply, response.writeHead(reply.statusCode, reply.headers), ignoreError);
    });
    request.pipe(upstream);
  });

  proxy.on('upgrade', ({ url, headers }, socket) => {
    if (active.fault && !active.endpoint) return socket.destroy();
    const { hostname, port } = new URL(targetUrl);
    const upstream = connect(Number(port), hostname);
    const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    upstream.write(`GET ${url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    pipeline(socket, upstream, socket, ignoreError);
  });

  proxy.on('connection', socket => {
    connections.add(socket);
    socket.on('close', () => connections.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,

    /** Applies `fault` to one endpoint, or to every request. Call it with no arguments to clear it. */
    setFault(fault, endpoint) {
      active = { fault, endpoint };
    },

    stop() {
      proxy.close();
      for (const socket of connections) socket.destroy();
    },
  };
}
