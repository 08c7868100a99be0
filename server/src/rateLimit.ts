import rateLimit, { type FastifyRateLimitStore } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import type { Context } from './context';
import { countRequest } from './database/requestCounts';
import { ApiError } from './errors';

type IncrementCallback = Parameters<FastifyRateLimitStore['incr']>[1];

/** Limits the requests of each client address, over all instances, to routes registered later. */
export async function registerRateLimit(app: FastifyInstance, context: Context): Promise<void> {
  // The plugin takes a class, and instantiates it itself.
  class DatabaseStore implements FastifyRateLimitStore {
    incr(address: string, callback: IncrementCallback, windowMs: number): void {
      countRequest(context, address, windowMs).then(({ requestCount, expiresAt }) => {
        const ttl = expiresAt.getTime() - context.clock.getTimeMs();
        callback(null, { current: requestCount, ttl });
      }, callback);
    }

    child(): FastifyRateLimitStore {
      return this;
    }
  }

  await app.register(rateLimit, {
    store: DatabaseStore,
    max: context.config.RATE_LIMIT_PER_MINUTE,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { max }) =>
      new ApiError('rate_limited', `The client exceeded ${max} requests per minute`),
  });
}
