import { once } from 'node:events';
import { request as createRequest } from 'node:http';

/** The client disconnects after this time, so that a failing test leaves no server running. */
const CLIENT_TIMEOUT_MS = 10_000;

/**
 * Sends a POST that declares 100 bytes and holds 4. Resolves when the server has read the headers.
 * durationMs resolves when the connection closes.
 */
export async function sendIncompleteRequest(serverUrl: string) {
  const startTimeMs = performance.now();
  const request = createRequest(`${serverUrl}/auth/login/verify`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'Content-Length': 100, Expect: '100-continue' },
    signal: AbortSignal.timeout(CLIENT_TIMEOUT_MS),
  });
  const durationMs = new Promise<number>((resolve) => {
    request.on('close', () => resolve(performance.now() - startTimeMs));
  });
  request.on('response', (response) => response.resume()).on('error', () => undefined);
  await once(request, 'continue');
  request.write('{"id');
  return { durationMs };
}
