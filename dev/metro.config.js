const config = require('@campana/mobile/createMetroConfig')(__dirname);

// SQLite runs in the browser as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
