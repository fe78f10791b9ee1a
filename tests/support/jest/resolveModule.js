const resolveReactNativeModule = require(require('jest-expo/jest-preset').resolver);

/**
 * Adds the `node` export condition, because Firestore's React Native build needs XMLHttpRequest.
 * Auth keeps its React Native build, the only one that can persist to AsyncStorage.
 */
module.exports = function resolveModule(specifier, options) {
  const keepsConditions = specifier.startsWith('@firebase/auth') || !options.conditions;
  const conditions = keepsConditions ? options.conditions : [...options.conditions, 'node'];
  return resolveReactNativeModule(specifier, { ...options, conditions });
};
