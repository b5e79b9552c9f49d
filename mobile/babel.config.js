module.exports = (api) => ({
  // Tests evaluate a module at its first use, as Metro's inline requires do in the app.
  presets: [['babel-preset-expo', api.env('test') ? { lazyImports: (name) => name.startsWith('@/') } : {}]],
  // Jest has no `import()` of its own.
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});
