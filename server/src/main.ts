import { parseConfig } from './config';
import { describeError } from './errors';
import { startServer } from './server';

function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}

async function runServer(): Promise<void> {
  const server = await startServer(parseConfig(process.env), { getTimeMs: Date.now });
  // The listeners stay registered, because npm forwards a signal that the terminal also sends.
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await server.close();
  // With HOST=localhost, Fastify leaves the connections of its second address open.
  process.exit(0);
}

runServer().catch(exitWithError);
