import path from 'node:path';

import { getConfig, type ConfigContext, type ExpoConfig } from 'expo/config';

/** Expo resolves asset paths from this directory, and the root's config states them from its own. */
function rebaseAssetPaths(config: ExpoConfig): ExpoConfig {
  return JSON.parse(JSON.stringify(config).replaceAll('"./assets/', '"../assets/')) as ExpoConfig;
}

export default function createDevConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { exp } = getConfig(path.dirname(projectRoot), { isPublicConfig: true });
  return { ...rebaseAssetPaths(exp), platforms: ['ios', 'android', 'web'] };
}
