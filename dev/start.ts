import { runDevServer } from './server/run';

await runDevServer({ listenOn: '127.0.0.1', publicHost: '127.0.0.1' });
