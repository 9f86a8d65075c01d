// Tailwind looks for its settings in the folder that Expo runs in.
module.exports = require('../../frontend/tailwind.config');
