import { existsSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import type { GatewayHost, ServerGatewayFactory, ServerPushGateway } from '@kayoeru/contract/push';
import createRelay from '@kayoeru/push-relay/server';

/** Opens the gateway that `PUSH_GATEWAY` names: the relay, a file or a package. */
export async function openPushGateway(choice: string, host: GatewayHost): Promise<ServerPushGateway> {
  if (choice === 'relay') return createRelay(host);
  try {
    const address = existsSync(choice) ? pathToFileURL(choice).href : choice;
    const { default: create } = (await import(address)) as { default: ServerGatewayFactory };
    const gateway = await create(host);
    if (typeof gateway.send !== 'function') throw new Error('What it returns has no send().');
    return gateway;
  } catch (cause) {
    throw new Error('PUSH_GATEWAY: must be "relay", or a module whose default export returns a gateway', { cause });
  }
}
