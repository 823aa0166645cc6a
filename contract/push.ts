import type { NotificationContent } from './notification';

/** What a gateway carries to a device. After a crash it may be sent again, under the same id. */
export interface PushPayload extends NotificationContent {
  id: string;
}

/** Says whether the payload was really shown to the user. */
export type PushHandler = (payload: PushPayload) => Promise<boolean>;

/** The way from the server to a user's devices. A setting picks the implementation on each side. */
export interface PushGateway {
  /** On the device: starts receiving under a token that names this device. */
  register(token: string): Promise<void>;
  /** On the device: calls the handler for each payload, until the returned function is called. */
  onReceive(handler: PushHandler): () => void;
  /** On the server. */
  send(userId: string, payload: PushPayload): Promise<void>;
}

export type ServerPushGateway = Pick<PushGateway, 'send'>;

/** The database channel that wakes waiting feed requests. Its payload is user ids, with commas between. */
export const FEED_CHANNEL = 'feed_changed';

/** What the server lends to a gateway. */
export interface GatewayHost {
  query(text: string, values?: unknown[]): Promise<{ rows: unknown[] }>;
}

/** The default export of the module that `PUSH_GATEWAY` names. */
export type ServerGatewayFactory = (host: GatewayHost) => ServerPushGateway | Promise<ServerPushGateway>;
