module.exports = {
  presets: ["babel-preset-expo"],
  // Rewrites imports from react-native-paper so that the bundle contains only the components in use.
  env: { production: { plugins: ["react-native-paper/babel"] } },
};
