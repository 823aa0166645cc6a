/** The bundler resolves this name to the module that `EXPO_PUBLIC_PUSH_GATEWAY` names: see metro.config.js. */
declare module 'push-gateway' {
  import type { DeviceGatewayFactory } from '@kayoeru/contract/push-device';

  const createGateway: DeviceGatewayFactory;
  export default createGateway;
}
