import { emulators } from '../firebase.json';
import type { FirebaseSettings } from '../src/config/firebaseSettings';

/** The `demo-` prefix makes the Firebase CLI refuse to contact any real service. */
export const PROJECT_ID = 'demo-sheaf';
export const API_KEY = 'demo-api-key';
export const LOOPBACK_HOST = '127.0.0.1';

export const PORTS = {
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  functions: emulators.functions.port,
  smtp: 2525,
  mailPage: 8025,
  web: 8081,
};

export function getFirebaseSettings(host = LOOPBACK_HOST): FirebaseSettings {
  return {
    projectId: PROJECT_ID,
    apiKey: API_KEY,
    appId: 'demo-app-id',
    functionsUrl: `http://${host}:${PORTS.functions}/${PROJECT_ID}/us-central1`,
  };
}

export const AUTH_URL = `http://${LOOPBACK_HOST}:${PORTS.auth}`;
export const FIRESTORE_URL = `http://${LOOPBACK_HOST}:${PORTS.firestore}`;
export const FUNCTIONS_URL = getFirebaseSettings().functionsUrl;
export const MAIL_PAGE_URL = `http://${LOOPBACK_HOST}:${PORTS.mailPage}`;
export const WEB_URL = `http://localhost:${PORTS.web}`;

/** Points `firebase-admin` at the emulators. */
export const ADMIN_SDK_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_CONFIG: JSON.stringify({ projectId: PROJECT_ID }),
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
};

/** The parameters of the functions, which a deployment sets as docs/deployment.md describes. */
export const FUNCTION_PARAMETERS = {
  MAIL_FROM: 'Sheaf <hello@sheaf.example>',
  APP_URL: WEB_URL,
  // Every local client has the same IP address.
  MAX_SIGN_IN_CODES_PER_IP_PER_HOUR: '100000',
};

export const FUNCTION_SECRETS = {
  SMTP_URL: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
  SIGN_IN_CODE_KEY: 'local-development-key',
};
