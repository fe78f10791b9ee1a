// The preset is a dependency of expo, so resolving it from there keeps their versions in step.
const expoPreset = require.resolve('babel-preset-expo', { paths: [require.resolve('expo')] });

module.exports = { presets: [expoPreset] };
