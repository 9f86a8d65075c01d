import type { WindowDress } from './dressWindow';

export function dressWindow({ appearance, locale, ground }: WindowDress): void {
  const page = document.documentElement;
  page.lang = locale;
  page.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
  page.style.backgroundColor = ground;
}
