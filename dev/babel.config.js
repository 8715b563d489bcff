module.exports = require('@campana/mobile/babel.config');
