const { CodeGenerator } = require('expo/config-plugins');

/** Returns a mod that inserts `source` after the line that matches `anchor`. It throws if no line matches. */
module.exports = function insertNativeSource({ tag, anchor, source }) {
  return (config) => {
    const options = {
      src: config.modResults.contents,
      newSrc: source,
      tag,
      anchor,
      offset: 1,
      comment: '//',
    };
    config.modResults.contents = CodeGenerator.mergeContents(options).contents;
    return config;
  };
};
