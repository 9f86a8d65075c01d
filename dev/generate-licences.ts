// npm run check:release && npm run licences
// Lists what the app ships for its Licences screen: its fonts, its own dependencies, and
// whatever else the source maps show in the bundle.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { format, resolveConfig } from 'prettier';

interface Manifest {
  version: string;
  license?: string;
  dependencies?: Record<string, string>;
}

interface Work {
  name: string;
  licence: string;
  text: string;
}

const ROOT = resolve(import.meta.dirname, '..');
const BUILD = resolve(process.argv[2] ?? join(ROOT, 'frontend/.expo/bundles'));
const OUTPUT = join(ROOT, 'frontend/assets/licences.json');
const COPYRIGHT_LINE = /^[ \t]*Copyright (?:\(c\)|©|\d{4}).*(?:\nwith Reserved Font Name.*)?$/gim;

const read = (...path: string[]): string => readFileSync(resolve(ROOT, ...path), 'utf8').replaceAll('\r', '');
const manifestIn = (folder: string): Manifest => JSON.parse(read(folder, 'package.json')) as Manifest;

// The icon font comes with no copy of its licence, and TypeScript's is the same text.
const APACHE_TERMS = read('node_modules/typescript/LICENSE.txt');

function bundledPackages(): string[] {
  return readdirSync(BUILD, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => (JSON.parse(read(BUILD, file)) as { sources: string[] }).sources)
    .flatMap((source) => /.*node_modules\/((?:@[^/]+\/)?[^/.][^/]*)/.exec(source)?.[1] ?? []);
}

function library(name: string): Work[] {
  const folder = ['frontend', '.'].map((base) => join(ROOT, base, 'node_modules', name)).find(existsSync);
  if (!folder || name.startsWith('@chageun/')) return [];
  const file = readdirSync(folder).find((entry) => /^licen[cs]e/i.test(entry));
  const { version, license = name } = manifestIn(folder);
  return [{ name: `${name} ${version}`, licence: license, text: file ? read(folder, file) : '' }];
}

/** The terms without any one holder's name, unwrapped so that a narrow screen can wrap them. */
function termsOf(text: string): string {
  const paragraphs = text
    .replace(COPYRIGHT_LINE, '')
    .replace(/^-{5,}$/gm, '')
    .split(/\n\s*\n/);
  return paragraphs
    .map((lines) => lines.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

const declared = ['frontend', 'domain'].flatMap((folder) =>
  Object.keys(manifestIn(folder).dependencies ?? {}),
);
const works = [
  ...['Jua', 'Pretendard'].map((name) => ({
    name,
    licence: 'OFL-1.1',
    text: read(`frontend/assets/fonts/${name}-LICENSE.txt`),
  })),
  { name: 'Material Design Icons by Pictogrammers', licence: 'Apache-2.0', text: APACHE_TERMS },
  ...[...new Set([...declared, ...bundledPackages()])].sort().flatMap(library),
];

const groups = [...new Set(works.map(({ licence }) => licence))].map((licence) => {
  const covered = works.filter((work) => work.licence === licence);
  const texts = covered.map(({ text }) => termsOf(text)).filter(Boolean);
  const timesUsed = (text: string): number => texts.filter((other) => other === text).length;
  return {
    licence,
    terms: texts.toSorted((a, b) => timesUsed(b) - timesUsed(a) || b.length - a.length)[0] ?? '',
    works: covered.map(({ name, text }) => ({
      name,
      copyright: (text.match(COPYRIGHT_LINE) ?? []).map((line) => line.trim()).join('\n'),
    })),
  };
});
writeFileSync(
  OUTPUT,
  await format(JSON.stringify(groups), { ...(await resolveConfig(OUTPUT)), filepath: OUTPUT }),
);
