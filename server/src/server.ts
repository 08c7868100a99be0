import fastify, { type FastifyInstance } from 'fastify';

import type { Config } from './config';
import type { Clock, Context } from './context';
import { openDatabase } from './database/database';
import { migrateDatabase } from './database/migrateDatabase';
import { handleError } from './errorHandler';
import { ApiError } from './errors';
import { scheduleExpiredRowCleanup } from './expiredRowCleanup';
import { registerRateLimit } from './rateLimit';
import { registerAuthRoutes } from './routes/authRoutes';
import { registerPublicRoutes } from './routes/publicRoutes';

/** Several times the size of a registration with a 4,096-bit RSA key. */
const BODY_LIMIT_BYTES = 16 * 1024;
/** The interval at which Node checks for timed-out requests. Its default is 30 s. */
const TIMEOUT_CHECK_INTERVAL_MS = 500;

const RESPONSE_HEADERS = {
  // The app distinguishes this server's responses from a captive portal's by this header.
  'Hanasa-Api-Version': '1',
  'Cache-Control': 'no-store',
};

export interface RunningServer {
  url: string;
  /** Stops listening, waits up to REQUEST_TIMEOUT_MS for requests in flight, and closes the pool. */
  close: () => Promise<void>;
}

/** Migrates the database and listens. */
export async function startServer(config: Config, clock: Clock): Promise<RunningServer> {
  const app = createApp(config);
  await migrateDatabase(config.DATABASE_URL, app.log);

  const database = openDatabase(config, app.log);
  app.addHook('onClose', database.close);

  const context: Context = { config, database, clock };
  await registerRateLimit(app, context);
  registerAuthRoutes(app, context);
  registerPublicRoutes(app, context);
  scheduleExpiredRowCleanup(app, context);

  const url = await app.listen({ host: config.HOST, port: config.PORT });
  return { url, close: () => closeApp(app, config.REQUEST_TIMEOUT_MS) };
}

/** Node stops timing out requests once the server closes, so shutdown needs its own timeout. */
async function closeApp(app: FastifyInstance, timeoutMs: number): Promise<void> {
  const timer = setTimeout(() => app.server.closeAllConnections(), timeoutMs);
  try {
    await app.close();
  } finally {
    clearTimeout(timer);
  }
}

function createApp(config: Config): FastifyInstance {
  const app = fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: config.REQUEST_TIMEOUT_MS,
    http: {
      // When headersTimeout, by default 60 s, exceeds requestTimeout, Node swaps the two.
      headersTimeout: config.REQUEST_TIMEOUT_MS,
      requestTimeout: config.REQUEST_TIMEOUT_MS,
      connectionsCheckingInterval: TIMEOUT_CHECK_INTERVAL_MS,
    },
    trustProxy: config.TRUSTED_PROXIES,
    // These two options replace responses that Fastify would send without an error code.
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) =>
      handleError(error, request, reply.headers(RESPONSE_HEADERS)),
    logger: {
      level: config.LOG_LEVEL,
      // Only the matched route is logged: no header, query string or client address.
      serializers: { req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }) },
    },
  });

  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No route matches the method and path');
  });
  app.addHook('onSend', async (_request, reply) => {
    reply.headers(RESPONSE_HEADERS);
  });
  disableKeepAliveOnShutdown(app);
  return app;
}

/** Fastify closes only idle connections: a busy one would delay shutdown until it timed out. */
function disableKeepAliveOnShutdown(app: FastifyInstance): void {
  let isShuttingDown = false;
  app.addHook('preClose', () => {
    isShuttingDown = true;
    app.log.info('Shutting down');
  });
  app.addHook('onSend', async (_request, reply) => {
    if (isShuttingDown) {
      reply.header('Connection', 'close');
    }
  });
}
