import type { GatewayHost, PushPayload, ServerPushGateway } from '@kayoeru/contract/push';
import type { Api } from '@kayoeru/server/core/http';
import { z } from 'zod';

const waitingByToken = new Map<string, PushPayload[]>();

/** Stands in for a push vendor: it keeps each payload for the device whose token is on the user's profile. */
export default function createLocalGateway(host: GatewayHost): ServerPushGateway {
  return {
    send: async (userId, payload) => {
      const { rows } = await host.query('select push_token as token from profiles where id = $1', [userId]);
      const token = (rows as { token: string | null }[])[0]?.token;
      if (token) waitingByToken.set(token, [...(waitingByToken.get(token) ?? []), payload]);
    },
  };
}

/** The route from which a device takes what waits for its token. */
export function serveLocalPush(app: Api): void {
  const schema = { hide: true, body: z.object({ token: z.string() }) };
  app.post('/api/local-push/collect', { schema }, ({ body: { token } }) => {
    const payloads = waitingByToken.get(token) ?? [];
    waitingByToken.delete(token);
    return { payloads };
  });
}
