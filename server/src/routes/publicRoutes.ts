import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';

/** A 429 to a load balancer, or to Apple's or Google's fetcher, would stop every user's sign-in. */
const WITHOUT_RATE_LIMIT = { config: { rateLimit: false } } as const;

/** Registers the health check and the files that associate the app with RP_ID. */
export function registerPublicRoutes(app: FastifyInstance, { config, database }: Context): void {
  app.get('/health', WITHOUT_RATE_LIMIT, async () => {
    await database.query('SELECT 1');
    return { status: 'ok' };
  });

  app.get('/.well-known/apple-app-site-association', WITHOUT_RATE_LIMIT, () => ({
    webcredentials: { apps: [config.IOS_APP_ID] },
  }));

  app.get('/.well-known/assetlinks.json', WITHOUT_RATE_LIMIT, () => [
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: config.ANDROID_PACKAGE_NAME,
        sha256_cert_fingerprints: config.ANDROID_CERTIFICATE_FINGERPRINTS,
      },
    },
  ]);
}
