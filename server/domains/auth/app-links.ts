import { APP_ID, SIGN_IN_PATH } from '@kayoeru/contract/auth';
import type { Context } from '../../core/context';
import type { Api } from '../../core/http';

const options = { schema: { hide: true } };

/** Serves the files by which iOS and Android learn that the installed app may open a sign-in link. */
export function serveAppLinks(app: Api, { settings }: Context): void {
  const { APPLE_TEAM_ID: team, ANDROID_CERT_FINGERPRINTS: fingerprints } = settings;

  app.get('/.well-known/apple-app-site-association', options, () => ({
    applinks: { details: team ? [{ appIDs: [`${team}.${APP_ID}`], components: [{ '/': SIGN_IN_PATH }] }] : [] },
  }));

  const androidApp = {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: { namespace: 'android_app', package_name: APP_ID, sha256_cert_fingerprints: fingerprints },
  };
  app.get('/.well-known/assetlinks.json', options, () => (fingerprints.length > 0 ? [androidApp] : []));
}
