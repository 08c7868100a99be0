import type { FastifyInstance, FastifyRequest } from 'fastify';

import { loginCredentialSchema, registrationCredentialSchema } from '../auth/credentialSchemas';
import { createLoginOptions, verifyLogin } from '../auth/login';
import { createRegistrationOptions, verifyRegistration } from '../auth/registration';
import type { Context } from '../context';
import { deleteAccount } from '../database/accounts';
import { refreshSession, revokeSession } from '../database/sessions';
import { ApiError } from '../errors';

export function registerAuthRoutes(app: FastifyInstance, context: Context): void {
  app.post('/auth/register/options', () => createRegistrationOptions(context));

  app.post('/auth/register/verify', ({ body }) =>
    verifyRegistration(context, registrationCredentialSchema.parse(body)),
  );

  app.post('/auth/login/options', () => createLoginOptions(context));

  app.post('/auth/login/verify', ({ body }) =>
    verifyLogin(context, loginCredentialSchema.parse(body)),
  );

  app.post('/auth/refresh', (request) => refreshSession(context, readBearerToken(request)));

  app.post('/auth/logout', async (request, reply) => {
    await revokeSession(context, readBearerToken(request));
    return reply.status(204).send();
  });

  app.delete('/account', async (request, reply) => {
    await deleteAccount(context, readBearerToken(request));
    return reply.status(204).send();
  });
}

function readBearerToken({ headers }: FastifyRequest): string {
  const token = headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) {
    throw new ApiError('invalid_session', 'Expected the header "Authorization: Bearer <token>"');
  }
  return token;
}
