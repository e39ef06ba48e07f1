// The slug and scheme match the production project, whose development client loads this bundle.
module.exports = {
  name: 'Ciranda',
  slug: 'ciranda',
  scheme: 'ciranda',
  version: '1.0.0',
  platforms: ['android', 'ios', 'web'],
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single', lang: 'pt-BR' },
};
