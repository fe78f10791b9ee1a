import type { FirebaseSettings } from './firebaseClients';

/** Reads the `EXPO_PUBLIC_FIREBASE_*` variables. Throws an error that names every missing one. */
export function readFirebaseSettings(): FirebaseSettings {
  // Expo inlines a variable only where the source spells out `process.env.NAME`.
  const variables = {
    API_KEY: trimVariable(process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
    PROJECT_ID: trimVariable(process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
    APP_ID: trimVariable(process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
    FUNCTIONS_REGION: trimVariable(process.env.EXPO_PUBLIC_FIREBASE_FUNCTIONS_REGION),
  };

  const missingNames = Object.entries(variables)
    .filter(([, value]) => value === '')
    .map(([suffix]) => `EXPO_PUBLIC_FIREBASE_${suffix}`);
  if (missingNames.length > 0) {
    throw new Error(`missing environment variables: ${missingNames.join(', ')} (see .env.example)`);
  }

  return {
    options: {
      apiKey: variables.API_KEY,
      projectId: variables.PROJECT_ID,
      appId: variables.APP_ID,
    },
    functionsRegion: variables.FUNCTIONS_REGION,
  };
}

function trimVariable(value: string | undefined): string {
  return value?.trim() ?? '';
}
