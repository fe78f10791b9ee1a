import { getDeviceInfo } from './deviceInfo';

jest.mock('expo-device', () => ({ modelName: 'iPhone 16' }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'it-CH' }, { languageTag: 'en-GB' }],
}));

describe('getDeviceInfo', () => {
  it('identifies the phone by platform and model', () => {
    expect(getDeviceInfo()).toMatchObject({ platform: 'ios', modelName: 'iPhone 16' });
  });

  it('lists the language tags in order of preference', () => {
    expect(getDeviceInfo().languageTags).toEqual(['it-CH', 'en-GB']);
  });
});
