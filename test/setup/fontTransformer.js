// Makes a font import evaluate to its path, so that the test device can read the real font.
module.exports = {
  process: (_source, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)};` }),
};
