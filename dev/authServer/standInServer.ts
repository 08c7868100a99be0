import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo, ListenOptions } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import { API_VERSION_HEADER } from '@/services/httpAuthApi';

import { createErrorReply, type Reply } from './replies';
import { createScope, type Scope } from './scope';
import { SCOPE_HEADER, type Switches } from './switches';

const DEFAULT_SCOPE_NAME = '';
const FREE_LOOPBACK_PORT: ListenOptions = { host: '127.0.0.1', port: 0 };

/** The browser preview is served from another port, so it needs CORS. */
const RESPONSE_HEADERS = {
  [API_VERSION_HEADER]: '1',
  'Content-Type': 'application/json',
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'POST, PUT, DELETE',
  'Access-Control-Allow-Headers': `authorization, content-type, ${SCOPE_HEADER}`,
  'Access-Control-Expose-Headers': API_VERSION_HEADER,
};

interface StandInServer {
  url: string;
  /** Replaces the switches of requests that name no scope. */
  setSwitches: (switches: Switches) => void;
  close: () => Promise<void>;
}

/** Starts the in-memory stand-in for the sign-in server. It verifies no signature. */
export async function startStandInServer({
  listenOptions = FREE_LOOPBACK_PORT,
  clock = { getTimeMs: Date.now },
} = {}): Promise<StandInServer> {
  const scopes = new Map<string, Scope>();

  function getScope(scopeName: string): Scope {
    const scope = scopes.get(scopeName) ?? createScope(clock);
    scopes.set(scopeName, scope);
    return scope;
  }

  async function handleRequest(request: IncomingMessage): Promise<Reply | null> {
    if (request.method === 'OPTIONS') {
      return { status: 204 };
    }
    const scope = getScope(String(request.headers[SCOPE_HEADER] ?? DEFAULT_SCOPE_NAME));
    return scope.handleRequest(`${request.method} ${request.url}`, {
      token: request.headers.authorization?.replace('Bearer ', '') ?? '',
      body: JSON.parse((await readText(request)) || '{}'),
    });
  }

  const server = createServer((request, response) => {
    handleRequest(request).then(
      (reply) => sendReply(response, reply),
      (error) => sendReply(response, createErrorReply('invalid_request', String(error))),
    );
  });
  await once(server.listen(listenOptions), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setSwitches: getScope(DEFAULT_SCOPE_NAME).setSwitches,
    close: async () => {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

function sendReply(response: ServerResponse, reply: Reply | null): void {
  if (reply) {
    response.writeHead(reply.status, RESPONSE_HEADERS).end(JSON.stringify(reply.body));
  } else {
    response.destroy();
  }
}
