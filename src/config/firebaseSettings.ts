export type FirebaseSettings = {
  apiKey: string;
  projectId: string;
  appId: string;
  /** The address under which each function is served, without a trailing slash. */
  functionsUrl: string;
};

function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`The setting ${name} is missing. See docs/deployment.md.`);
  return value;
}

/** Expo inlines each `process.env.EXPO_PUBLIC_…` expression at build time. */
export function readFirebaseSettings(): FirebaseSettings {
  const projectId = requireSetting(
    'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
    process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  );
  return {
    projectId,
    apiKey: requireSetting(
      'EXPO_PUBLIC_FIREBASE_API_KEY',
      process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    ),
    appId: requireSetting('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
    functionsUrl:
      process.env.EXPO_PUBLIC_FUNCTIONS_URL ||
      `https://us-central1-${projectId}.cloudfunctions.net`,
  };
}
