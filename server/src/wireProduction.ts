import type { Logger } from 'pino';
import { areas } from './areas.ts';
import { mapTilesOf, type ProductionEnvironment } from './environment.ts';
import { createBraintreeProcessor } from './providers/braintree/createBraintreeProcessor.ts';
import { systemClock as clock } from './providers/clock/systemClock.ts';
import { claimDatabase } from './providers/database/claimDatabase.ts';
import { censusGeocoder } from './providers/geocoder/censusGeocoder.ts';
import { geoTimeZones } from './providers/geocoder/geoTimeZones.ts';
import { openJobQueue } from './providers/jobs/openJobQueue.ts';
import { liveMessaging } from './providers/liveMessaging.ts';
import { osrmRoads } from './providers/osrm/osrmRoads.ts';
import { nationalWeatherService } from './providers/weather/nationalWeatherService.ts';
import { createAppLinksArea } from './services/http/createAppLinksArea.ts';
import type { Database } from './types/database.ts';
import type { Deps } from './types/deps.ts';
import type { Wiring } from './types/wiring.ts';

type Options = { database: Database; log: Logger; environment: ProductionEnvironment };

const braintreeAccount = (environment: ProductionEnvironment) => ({
  environment: environment.BRAINTREE_STAND_IN_PORT
    ? { port: environment.BRAINTREE_STAND_IN_PORT }
    : environment.BRAINTREE_ENVIRONMENT,
  merchantId: environment.BRAINTREE_MERCHANT_ID,
  publicKey: environment.BRAINTREE_PUBLIC_KEY,
  privateKey: environment.BRAINTREE_PRIVATE_KEY,
});

/** A vendor's settings were checked to be given together, so one of them stands for the rest. */
const messagingSettings = (environment: ProductionEnvironment) => ({
  smtp: { url: environment.SMTP_URL, from: environment.MAIL_FROM },
  firebase: environment.FIREBASE_PROJECT_ID
    ? {
        projectId: environment.FIREBASE_PROJECT_ID,
        clientEmail: environment.FIREBASE_CLIENT_EMAIL!,
        privateKey: environment.FIREBASE_PRIVATE_KEY!,
        webApiKey: environment.FIREBASE_WEB_API_KEY ?? null,
      }
    : null,
  apns: environment.APNS_TEAM_ID
    ? {
        teamId: environment.APNS_TEAM_ID,
        keyId: environment.APNS_KEY_ID!,
        privateKey: environment.APNS_PRIVATE_KEY!,
        bundleId: environment.APNS_BUNDLE_ID!,
        sandbox: environment.APNS_SANDBOX ?? false,
      }
    : null,
});

const phoneApps = ({
  APNS_TEAM_ID,
  APNS_BUNDLE_ID,
  ANDROID_APP_ID,
  ANDROID_CERT_SHA256,
}: ProductionEnvironment) => ({
  iosAppId: APNS_TEAM_ID ? `${APNS_TEAM_ID}.${APNS_BUNDLE_ID}` : null,
  android: ANDROID_APP_ID ? { appId: ANDROID_APP_ID, fingerprints: ANDROID_CERT_SHA256! } : null,
});

/** The product with the real vendors. */
export async function wireProduction({ database, log, environment }: Options): Promise<Wiring> {
  const { db } = database;
  const publicUrl = environment.PUBLIC_URL;
  await claimDatabase(db, 'production');
  const jobs = await openJobQueue(database, log);

  const deps: Deps = {
    settings: {
      publicUrl,
      signUpsPerHour: environment.SIGN_UPS_PER_HOUR,
      mapTiles: mapTilesOf(environment),
    },
    log,
    clock,
    db,
    jobs,
    processor: createBraintreeProcessor(braintreeAccount(environment), { log }),
    ...liveMessaging(messagingSettings(environment)),
    geocoder: censusGeocoder({ baseUrl: environment.GEOCODER_URL }),
    timeZones: geoTimeZones,
    weather: nationalWeatherService({ clock, contact: publicUrl, url: environment.WEATHER_URL }),
    roads: environment.OSRM_URL ? osrmRoads({ url: environment.OSRM_URL }) : null,
  };

  return {
    deps,
    areas: [...areas, createAppLinksArea(phoneApps(environment))],
    async close() {
      await jobs.stop();
    },
  };
}
