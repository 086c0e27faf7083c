const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const IGNORED_DIRECTORIES = ['server', 'backoffice', '.cache', 'test-results', 'dev/dist'];

function createDirectoryPattern(directory) {
  const escapedPath = path.join(__dirname, directory).replace(/[^\w/-]/g, '\\$&');
  return new RegExp(`^${escapedPath}([\\\\/]|$)`);
}

const config = getDefaultConfig(__dirname);

// Metro would otherwise crawl and watch the server's virtual environment and the back office.
config.resolver.blockList = [
  ...config.resolver.blockList,
  ...IGNORED_DIRECTORIES.map(createDirectoryPattern),
];

module.exports = config;
