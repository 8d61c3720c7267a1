const { name, slug, version, scheme } = require('../../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  platforms: ['web'],
  web: { output: 'single' },
  experiments: { reactCompiler: true },
};
