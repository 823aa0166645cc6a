import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import expo from 'expo/package.json';
import { EXPO_CLI, EXPO_ENVIRONMENT } from '../scripts/build/expo';
import { runDevServer } from './server/run';

// Expo's own setting, for a machine that is on several networks.
const publicHost = process.env.REACT_NATIVE_PACKAGER_HOSTNAME || localNetworkAddress();
if (!publicHost) {
  console.error('This machine is on no network that a phone could reach. Join the phone’s Wi-Fi first.');
  process.exit(1);
}

await runDevServer({ listenOn: '0.0.0.0', publicHost }, async (publicUrl, signal) => {
  const [sdk] = expo.version.split('.');
  console.log(
    `  On a phone on this network, scan the code below with Expo Go for SDK ${sdk}.\n` +
      '  The Expo Go of the app stores may be for another SDK. https://expo.dev/go has the others.\n',
  );
  const bundler = spawn(process.execPath, [EXPO_CLI, 'start', '--go'], {
    cwd: 'mobile',
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_API_URL: publicUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
    },
    stdio: 'inherit',
  });
  signal.addEventListener('abort', () => bundler.kill());
  const [status] = (await once(bundler, 'exit')) as [number | null];
  if (status && !signal.aborted) throw new Error(`Expo’s server ended with status ${status}.`);
});

function localNetworkAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal)?.address;
}
