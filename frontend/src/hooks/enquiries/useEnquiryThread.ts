import type { Enquiry } from '@chageun/domain/contracts/enquiries';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { enquiryKeys, fetchEnquiry, replyToEnquiry } from '../../data/enquiries';
import { refreshInbox } from '../../data/notifications';
import { BLANK_MESSAGE, useComposer, type MessageComposer } from '../thread/useComposer';
import { useLiveThread } from '../thread/useLiveThread';

export function useEnquiryThread(id: string): { query: UseQueryResult<Enquiry>; composer: MessageComposer } {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: enquiryKeys.one(id),
    queryFn: () => fetchEnquiry(id),
    ...useLiveThread(),
  });
  const composer = useComposer({
    draftKey: `enquiry:${id}`,
    blank: BLANK_MESSAGE,
    send: (message) => replyToEnquiry(id, message),
  });

  // Seeing or sending a message changes the list and the badges.
  const messageCount = query.data?.messages.length;
  useEffect(() => {
    if (!messageCount) return;
    void queryClient.invalidateQueries({ queryKey: enquiryKeys.overview });
    void refreshInbox();
  }, [messageCount, queryClient]);
  return { query, composer };
}
