import type { Clock } from '@/services/appServices';

import { createErrorReply, type Reply } from './replies';
import { createRoutes, type RouteRequest } from './routes';
import { type Switches, switchesSchema } from './switches';

const FAILURE_REPLIES = {
  401: createErrorReply('invalid_session', 'The failureStatus switch is 401'),
  503: createErrorReply('service_unavailable', 'The failureStatus switch is 503'),
};

/** One isolated set of accounts and switches. */
export interface Scope {
  setSwitches: (switches: Switches) => void;
  /** routeKey is `<method> <path>`. Returns null when the reply is to be dropped. */
  handleRequest: (routeKey: string, request: RouteRequest) => Promise<Reply | null>;
}

export function createScope(clock: Clock): Scope {
  const routes = createRoutes(clock);
  let activeSwitches: Switches = {};

  function setSwitches(switches: Switches): void {
    activeSwitches = switches;
  }

  async function handleRequest(routeKey: string, request: RouteRequest): Promise<Reply | null> {
    if (routeKey === 'PUT /switches') {
      setSwitches(switchesSchema.parse(request.body));
      return { status: 204 };
    }
    const handleRoute = routes[routeKey];
    if (!handleRoute) {
      return createErrorReply('not_found', `No route matches ${routeKey}`);
    }

    const { delayMs, failureStatus, shouldDropReply } = activeSwitches;
    if (delayMs) {
      // An unreferenced timer lets the process exit while a request is delayed.
      await new Promise((resolve) => setTimeout(resolve, delayMs).unref());
    }
    const reply = failureStatus ? FAILURE_REPLIES[failureStatus] : handleRoute(request);
    return shouldDropReply ? null : reply;
  }

  return { setSwitches, handleRequest };
}
