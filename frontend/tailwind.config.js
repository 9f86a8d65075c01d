const path = require('node:path');

// Layout only: colours and type come from src/theme.
module.exports = {
  content: [path.join(__dirname, 'src/**/*.tsx')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { colors: {} },
};
