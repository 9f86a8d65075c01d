import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EnquiryCard } from '../../components/enquiries/EnquiryCard';
import { EmptyState, PagedRows, Screen } from '../../components/kit';
import { useEnquiries } from '../../hooks/enquiries/useEnquiries';

export default function EnquiriesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useEnquiries();
  const findShop = { label: t('enquiries.findShop'), onPress: () => router.dismissTo('/shops') };
  return (
    <Screen title={t('enquiries.title')} back="/shops" onRefresh={query.refetch}>
      <PagedRows
        query={query}
        empty={
          <EmptyState icon="message-text-outline" message={t('enquiries.empty.owner')} action={findShop} />
        }
      >
        {(enquiry) => (
          <EnquiryCard
            key={enquiry.id}
            enquiry={enquiry}
            side="owner"
            onPress={() => router.push(`/enquiries/${enquiry.id}`)}
          />
        )}
      </PagedRows>
    </Screen>
  );
}
