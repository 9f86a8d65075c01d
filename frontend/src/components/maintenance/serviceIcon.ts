import type { IconName } from '../../theme/icons';

// Operators choose their own keys, so an icon goes by the words in one. The first match wins.
const ICON_BY_WORD: readonly [RegExp, IconName][] = [
  [/transmission|gear/, 'car-shift-pattern'],
  [/brake-(fluid|oil)/, 'car-brake-fluid-level'],
  [/fuel/, 'filter-outline'],
  [/\boil/, 'oil'],
  [/filter/, 'air-filter'],
  [/wiper/, 'wiper'],
  [/disc|rotor/, 'disc'],
  [/pad|brake/, 'car-brake-worn-linings'],
  [/coolant/, 'coolant-temperature'],
  [/plug/, 'flash-outline'],
  [/belt/, 'engine-outline'],
  [/battery/, 'car-battery'],
  [/rotation/, 'autorenew'],
  [/align/, 'steering'],
  [/t[iy]re/, 'tire'],
];

export function serviceIcon(key: string): IconName {
  return ICON_BY_WORD.find(([word]) => word.test(key.toLowerCase()))?.[1] ?? 'wrench-outline';
}
