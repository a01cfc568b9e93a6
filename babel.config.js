module.exports = api => ({
  presets: [
    [
      'module:@react-native/babel-preset',
      // Metro transforms imports itself (see metro.config.js); Jest needs Babel to.
      {
        disableImportExportTransform: api.caller(
          caller => caller?.name === 'metro',
        ),
      },
    ],
  ],
});
