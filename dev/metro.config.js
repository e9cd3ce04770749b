const fs = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const phoneConfig = require('../metro.config');

// Metro cannot bundle SQLite's WebAssembly build, so the page loads it from public/.
const sqliteDirectory = path.dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'));
for (const fileName of ['sqlite3.js', 'sqlite3.wasm']) {
  fs.cpSync(path.join(sqliteDirectory, fileName), path.join(__dirname, 'public/sqlite', fileName));
}

const config = getDefaultConfig(__dirname);
config.watchFolders = [phoneConfig.projectRoot];
config.resolver.blockList = phoneConfig.resolver.blockList;

module.exports = config;
