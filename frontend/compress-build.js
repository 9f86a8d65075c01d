// Compresses the web build once, so that the server need not do it for each visitor.
const { readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { brotliCompressSync, constants } = require('node:zlib');

const BUILD = path.join(__dirname, 'dist');

for (const name of readdirSync(BUILD, { recursive: true }).filter((file) => /\.(js|css|ttf)$/.test(file))) {
  const file = path.join(BUILD, name);
  writeFileSync(
    `${file}.br`,
    brotliCompressSync(readFileSync(file), { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  );
}
