import type { Area } from '../../types/area.ts';

type PhoneApps = {
  /** The team's id and the bundle id, joined by a dot. */
  iosAppId: string | null;
  android: { appId: string; fingerprints: string[] } | null;
};

/** The paths that are screens. Others, such as the card page, must stay in the browser. */
const screenPaths = ['/orders*', '/plans*', '/support*', '/code*', '/jobs*', '/route*', '/office*'];

/** The files by which iOS and Android agree to open this site's links in the phone app. */
export const createAppLinksArea = ({ iosAppId, android }: PhoneApps): Area => ({
  pages(site) {
    if (iosAppId) {
      const details = [{ appIDs: [iosAppId], components: screenPaths.map((path) => ({ '/': path })) }];
      site.get('/.well-known/apple-app-site-association', async () => ({ applinks: { details } }));
    }
    if (android) {
      const target = {
        namespace: 'android_app',
        package_name: android.appId,
        sha256_cert_fingerprints: android.fingerprints,
      };
      site.get('/.well-known/assetlinks.json', async () => [
        { relation: ['delegate_permission/common.handle_all_urls'], target },
      ]);
    }
  },
});
