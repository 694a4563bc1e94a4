import { createSecureServer, type IncomingHttpHeaders } from 'node:http2';

import { listenOnLoopback } from './loopback-listener';
import type { TlsCertificate } from './tls-certificate';

interface RecordedRequest {
  method: string;
  path: string;
  headers: IncomingHttpHeaders;
  body: string;
}

interface HttpResponse {
  status: number;
  headers?: Record<string, string>;
  /** An object is sent as JSON. */
  body?: object | string;
}

type Reply = HttpResponse | 'no-response' | 'disconnect';

/** Starts an HTTP/2 and HTTP/1.1 server that records requests and sends scripted replies. */
export async function startHttpsServer(certificate: TlsCertificate, defaultReply: Reply) {
  const requests: RecordedRequest[] = [];
  const queuedReplies: Reply[] = [];
  const server = createSecureServer({ ...certificate, allowHTTP1: true });
  const listener = await listenOnLoopback(server);

  server.on('request', (request, response) => {
    let body = '';
    request.on('data', (chunk) => (body += chunk));
    request.on('end', () => {
      // The copy omits the symbol key that Node adds to HTTP/2 headers.
      const headers = Object.fromEntries(Object.entries(request.headers));
      requests.push({ method: request.method, path: request.url, headers, body });
      const reply = queuedReplies.shift() ?? defaultReply;
      if (reply === 'disconnect') {
        listener.destroyConnections();
      } else if (reply !== 'no-response') {
        response.writeHead(reply.status, reply.headers).end(serializeBody(reply));
      }
    });
  });

  return {
    ...listener,
    url: `https://127.0.0.1:${listener.port}`,
    requests,
    /** Sets the replies to the next requests, in order. Later requests get `defaultReply`. */
    enqueueReplies: (...replies: Reply[]) => queuedReplies.push(...replies),
  };
}

function serializeBody({ body = '' }: HttpResponse) {
  return typeof body === 'string' ? body : JSON.stringify(body);
}
