import type { Page } from '@chageun/domain/contracts/common';
import type { InfiniteData } from '@tanstack/react-query';

/** Spread into the options of an infinite query whose route gives out cursors. */
export const PAGED = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Page<unknown>): string | null => page.nextCursor,
};

/** The first page, with the items of all pages. */
export function joinPages<Loaded extends Page<unknown>>({ pages }: InfiniteData<Loaded, unknown>): Loaded {
  return { ...(pages[0] as Loaded), items: pages.flatMap((page) => page.items) };
}
