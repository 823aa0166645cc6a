import type { PushGateway, PushHandler } from './push';

export interface GatewayRequest {
  /** Below `/api`. */
  url: string;
  method?: 'GET' | 'PUT' | 'POST';
  params?: object;
  data?: unknown;
  signal?: AbortSignal;
}

/** What the app lends to a gateway. */
export interface DeviceHost {
  /** Calls the backend as the signed-in user, and throws if that fails. */
  call<Reply>(request: GatewayRequest): Promise<Reply>;
  /** How far this device has read. It survives a restart, and goes at sign-out. */
  readCursor(): string | null;
  saveCursor(cursor: string): void;
  /** Has the screens fetch anew, since something has happened on the server. */
  refresh(): void;
}

export interface DeviceGateway extends Pick<PushGateway, 'register' | 'onReceive'> {
  /** Hands over what has come, without waiting for more. A closed app calls it from its background task. */
  collect(handler: PushHandler): Promise<void>;
}

/** The default export of the module that `EXPO_PUBLIC_PUSH_GATEWAY` names. */
export type DeviceGatewayFactory = (host: DeviceHost) => DeviceGateway;
