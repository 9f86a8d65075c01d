import type { Tab } from '../../utils/tabs';
import { useWaitingCaseCount } from '../community/useModeration';
import { useWaitingQuestionsBadge } from '../console/useQueueCounts';
import { useUnreadEnquiries } from '../enquiries/useEnquiries';
import { useWaitingRequests } from '../inbox/useInboxSummary';
import { useAdviceBadge } from '../questions/useAdviceBadge';
import { usePendingQuoteCount } from '../quotes/useQuotes';
import { useOpenReportCount } from '../reports/useReports';

/** The hook that counts what waits behind each tab. */
export const TAB_BADGES: Partial<Record<Tab['name'], () => number>> = {
  advice: useAdviceBadge,
  'staff-questions': useWaitingQuestionsBadge,
  'staff-quotes': usePendingQuoteCount,
  'staff-reports': useOpenReportCount,
  'staff-moderation': useWaitingCaseCount,
  'shop-requests': useWaitingRequests,
  'shop-enquiries': useUnreadEnquiries,
};
