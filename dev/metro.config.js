const { dirname } = require('node:path');

module.exports = { ...require('../scripts/metroConfig')(__dirname), watchFolders: [dirname(__dirname)] };
