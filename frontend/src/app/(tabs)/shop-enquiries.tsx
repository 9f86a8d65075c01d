import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EnquiryCard } from '../../components/enquiries/EnquiryCard';
import { EnquiryPane } from '../../components/enquiries/EnquiryPane';
import { EmptyState, PagedRows, Screen, SplitView } from '../../components/kit';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { useWideScreen } from '../../hooks/common/useWideScreen';
import { useEnquiries } from '../../hooks/enquiries/useEnquiries';

export default function ShopEnquiriesScreen(): ReactElement {
  const { t } = useTranslation();
  const wide = useWideScreen();
  const query = useEnquiries();
  const [chosenId, choose] = useState<string>();
  const close = (): void => choose(undefined);
  return (
    <SplitView
      list={
        <Screen title={t('enquiries.title')} actions={<NotificationBell />} onRefresh={query.refetch}>
          <PagedRows
            query={query}
            empty={<EmptyState icon="message-text-outline" message={t('enquiries.empty.shop')} />}
          >
            {(enquiry) => (
              <EnquiryCard
                key={enquiry.id}
                enquiry={enquiry}
                side="shop"
                chosen={enquiry.id === chosenId}
                onPress={() => choose(enquiry.id)}
              />
            )}
          </PagedRows>
        </Screen>
      }
      detail={chosenId ? <EnquiryPane key={chosenId} id={chosenId} back={!wide && close} /> : null}
      placeholder={<EmptyState icon="forum-outline" message={t('enquiries.choose')} />}
    />
  );
}
