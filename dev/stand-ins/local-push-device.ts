import type { PushHandler, PushPayload } from '@kayoeru/contract/push';
import type { DeviceGateway, DeviceHost } from '@kayoeru/contract/push-device';
import { repeat } from '@kayoeru/push-relay/repeat';

const POLL_MS = 1000;

/** Keeps its token on the profile, and fetches what the local gateway holds for that token. */
export default function createLocalGateway(host: DeviceHost): DeviceGateway {
  let token: string | undefined;

  async function collect(handler: PushHandler): Promise<void> {
    const { payloads } = await host.call<{ payloads: PushPayload[] }>({
      url: '/local-push/collect',
      method: 'POST',
      data: { token },
    });
    if (payloads.length > 0) host.refresh();
    for (const payload of payloads) await handler(payload);
  }

  return {
    register: async (pushToken) => {
      token = pushToken;
      await host.call({ url: '/profile', method: 'PUT', data: { pushToken } });
    },
    onReceive: (handler) => repeat(() => collect(handler), POLL_MS),
    collect,
  };
}
