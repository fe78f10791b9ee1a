const ENTRY_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|tests|benchmarks|functions)\/|\/node_modules\/(@varco\/dev|firebase-admin|react-native-web)\//;

/** Throws unless `sources`, from a bundle's source map, are all production code. */
export function assertProductionSources(platform: string, sources: string[]): void {
  // If the format of the paths changed, the pattern would match nothing and every bundle would pass.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`platform=${platform}: the source map does not list ${ENTRY_SOURCE}`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`platform=${platform}: the bundle contains ${developmentSources.join(', ')}`);
  }
}
