import staticFiles from '@fastify/static';
import type { Api } from './http';
import { WEB_APP_FOLDER } from './package-files';
import { notFound } from './refusal';

const HASHED_FILE = /[.-][0-9a-f]{32}\b/;

/** Serves the app's web build. Any page address gets the one document, whose router takes it from there. */
export async function serveWebApp(app: Api): Promise<void> {
  await app.register(staticFiles, {
    root: WEB_APP_FOLDER,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, path) => {
      response.setHeader('cache-control', HASHED_FILE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  app.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    const isPage = request.method === 'GET' && !/^\/api(\/|$)|\.\w+$/.test(path);
    if (!isPage) throw notFound({ en: 'address', ja: 'ページ' });
    return reply.sendFile('index.html');
  });
}
