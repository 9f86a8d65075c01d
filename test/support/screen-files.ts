import { readdirSync } from 'node:fs';
import type { Role } from '@chageun/domain/contracts/common';

// Layouts, and the files that only send a signed-in person somewhere else or say that there is no such page.
const NO_SCREEN_OF_ITS_OWN = /_layout|^(index|sign-in|welcome|\+not-found)\.tsx$/;
const PATHS_OF: Record<Role, RegExp> = {
  owner: /^\/(?!staff-|shop-)/,
  engineer: /^\/(staff-|settings$|notifications)/,
  shop: /^\/(shop-|settings$|notifications|(bookings|enquiries)\/\[id\])/,
};

/** A role's screens as paths such as `/cars/[id]/edit`. They are read from the files, so none is forgotten. */
export function screensOf(role: Role): string[] {
  return readdirSync('frontend/src/app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !NO_SCREEN_OF_ITS_OWN.test(file))
    .map((file) => `/${file}`.replace('/(tabs)', '').replace(/(\/index)?\.tsx$/, ''))
    .filter((path) => PATHS_OF[role].test(path))
    .sort();
}
