import type { DeviceGateway, DeviceHost, GatewayRequest } from '@kayoeru/contract/push-device';
import createGateway from 'push-gateway';
import { z } from 'zod';
import { api } from '@/core/network/api';
import { callApi } from '@/core/network/client';
import { defineRemembered } from '@/core/store/remembered';
import { selectToken } from '@/core/store/session';
import type { AppStore } from '@/core/store/state';

const cursor = defineRemembered('pushCursor', z.string().nullable(), null);

/** The gateway that the app was built with, for the present sign-in and no later one. */
export function openGateway(store: AppStore): DeviceGateway {
  const token = selectToken(store.getState());
  const isCurrent = (): boolean => selectToken(store.getState()) === token;
  const host: DeviceHost = {
    async call<Reply>(request: GatewayRequest) {
      const { data, error } = await callApi<Reply>(request, store);
      if (error || !isCurrent()) throw new Error(`${request.url} failed: ${error?.kind ?? 'signed out'}`);
      return data;
    },
    readCursor: () => cursor.select(store.getState()),
    saveCursor: (value) => {
      if (isCurrent()) store.dispatch(cursor.set(value));
    },
    refresh: () => store.dispatch(api.util.invalidateTags(['Event', 'Notification', 'Question'])),
  };
  return createGateway(host);
}
