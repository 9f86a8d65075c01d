// Fails when what ships holds anything from dev/ or test/. The source maps say what went in.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const BUNDLES = 'frontend/.expo/bundles/_expo/static/js';
const SHIPPED = {
  iOS: `${BUNDLES}/ios`,
  Android: `${BUNDLES}/android`,
  web: `${BUNDLES}/web`,
  server: 'backend/dist',
  domain: 'domain/dist',
};
const NOT_FOR_RELEASE = /(^|\/)(dev|test|bench)\/|\.(test|spec)\.tsx?$/;

function ownSourcesOf(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.map'))
    .flatMap(
      (file) => (JSON.parse(readFileSync(join(folder, file), 'utf8')) as { sources: string[] }).sources,
    )
    .filter((source) => !source.includes('node_modules/'));
}

for (const [name, folder] of Object.entries(SHIPPED)) {
  const sources = ownSourcesOf(folder);
  const strays = sources.filter((source) => NOT_FOR_RELEASE.test(source));
  console.log(`${name}: ${sources.length} source files, ${strays.length} not for release`, ...strays);
  if (sources.length === 0 || strays.length > 0) process.exitCode = 1;
}
