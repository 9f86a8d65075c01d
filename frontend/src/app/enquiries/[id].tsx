import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EnquiryPane } from '../../components/enquiries/EnquiryPane';
import { useUser } from '../../hooks/common/useUser';

export default function EnquiryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { role } = useUser();
  return <EnquiryPane key={id} id={id} back={role === 'shop' ? '/shop-enquiries' : '/enquiries'} />;
}
