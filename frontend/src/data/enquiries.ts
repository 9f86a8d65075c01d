import { enquiryRoutes, type Enquiry, type NewEnquiry } from '@chageun/domain/contracts/enquiries';
import type { NewMessage } from '@chageun/domain/contracts/messages';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { call } from './client';
import { joinPages, PAGED } from './paging';
import { queryClient } from './queryCache';

export const enquiryKeys = {
  overview: ['enquiries', 'overview'] as const,
  one: (id: string) => ['enquiries', 'one', id] as const,
};

export const enquiriesQuery = infiniteQueryOptions({
  ...PAGED,
  queryKey: [...enquiryKeys.overview, 'list'],
  queryFn: ({ pageParam }) => call(enquiryRoutes.list, { query: { cursor: pageParam } }),
  select: joinPages,
});

export const unreadEnquiriesQuery = queryOptions({
  queryKey: [...enquiryKeys.overview, 'unread'],
  queryFn: async () => (await call(enquiryRoutes.unread, {})).count,
});

export function fetchEnquiry(id: string): Promise<Enquiry> {
  return call(enquiryRoutes.get, { params: { id } });
}

/** A poll that is still on its way would put back the thread without its new message. */
async function remember(enquiry: Enquiry): Promise<Enquiry> {
  await queryClient.cancelQueries({ queryKey: enquiryKeys.one(enquiry.id) });
  queryClient.setQueryData(enquiryKeys.one(enquiry.id), enquiry);
  return enquiry;
}

export function sendEnquiry(body: NewEnquiry): Promise<Enquiry> {
  return call(enquiryRoutes.create, { body }).then(remember);
}

export function replyToEnquiry(id: string, body: NewMessage): Promise<Enquiry> {
  return call(enquiryRoutes.reply, { params: { id }, body }).then(remember);
}
