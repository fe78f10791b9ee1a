import { readFirebaseSettings } from './firebaseSettings';

beforeEach(() => {
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = 'api-key';
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = 'project-id';
  process.env.EXPO_PUBLIC_FIREBASE_APP_ID = 'app-id';
  process.env.EXPO_PUBLIC_FIREBASE_FUNCTIONS_REGION = 'europe-west8';
});

describe('readFirebaseSettings', () => {
  it('reads every setting from its variable', () => {
    expect(readFirebaseSettings()).toEqual({
      options: { apiKey: 'api-key', projectId: 'project-id', appId: 'app-id' },
      functionsRegion: 'europe-west8',
    });
  });

  it('names every missing variable', () => {
    delete process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
    delete process.env.EXPO_PUBLIC_FIREBASE_APP_ID;

    expect(readFirebaseSettings).toThrow(
      'missing environment variables: EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_APP_ID (',
    );
  });

  it('treats a blank variable as missing', () => {
    process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = ' ';

    expect(readFirebaseSettings).toThrow('EXPO_PUBLIC_FIREBASE_PROJECT_ID');
  });
});
