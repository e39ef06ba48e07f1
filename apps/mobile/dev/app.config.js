const DEFAULT_API_PORT = 8000;

// The slug and scheme match the production project, whose development client loads this bundle.
module.exports = {
  name: 'Ciranda',
  slug: 'ciranda',
  scheme: 'ciranda',
  version: '1.0.0',
  platforms: ['android', 'ios', 'web'],
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single', lang: 'pt-BR' },
  extra: { apiPort: Number(process.env.API_PORT ?? DEFAULT_API_PORT) },
};
