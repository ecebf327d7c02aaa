module.exports = {
  presets: ["babel-preset-expo"],
  // Marks each of some 3,000 modules by an assignment, which is less bytecode.
  assumptions: { enumerableModuleMeta: true },
};
