/** What a gateway carries to a device: text to show, and what a tap opens. */
export interface PushPayload {
  id: string;
  kind: string;
  title: string;
  body: string;
  eventId: string | null;
}

/** The way from the server to a user's devices. A setting picks the implementation on each side. */
export interface PushGateway {
  /** On the device: starts receiving under a token that names this device. */
  register(token: string): Promise<void>;
  /** On the device: calls the handler for each payload, until the returned function is called. */
  onReceive(handler: (payload: PushPayload) => void): () => void;
  /** On the server. */
  send(userId: string, payload: PushPayload): Promise<void>;
}

export type DevicePushGateway = Pick<PushGateway, 'register' | 'onReceive'>;
export type ServerPushGateway = Pick<PushGateway, 'send'>;
