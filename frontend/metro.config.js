module.exports = require('./metro.project')(__dirname);
