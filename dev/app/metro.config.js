module.exports = require('../../frontend/metro.project')(__dirname);
