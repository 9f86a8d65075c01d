import type { EnquirySummary } from '@chageun/domain/contracts/enquiries';
import { carName } from '@chageun/domain/rules/car-names';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocale } from '../../i18n';
import { formatAgo } from '../../utils/dates';
import { dotted } from '../../utils/format';
import { Card, Pill, Text } from '../kit';
import { UnreadDot } from '../thread/UnreadDot';

interface EnquiryCardProps {
  enquiry: EnquirySummary;
  side: 'owner' | 'shop';
  chosen?: boolean;
  onPress: () => void;
}

export function EnquiryCard({ enquiry, side, chosen, onPress }: EnquiryCardProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { shop, ownerName, car, answered, unread, preview, updatedAt } = enquiry;
  return (
    <Card ground={chosen ? 'tertiaryContainer' : 'card'} onPress={onPress} style={{ gap: 4 }}>
      <View className="flex-row items-center gap-2">
        {unread && <UnreadDot />}
        <Text fill variant="strong" numberOfLines={1}>
          {side === 'owner' ? shop.name : ownerName}
        </Text>
        {answered ? (
          <Pill tone="success" label={t('enquiries.answered')} />
        ) : (
          <Pill tone={side === 'shop' ? 'warning' : 'neutral'} label={t(`enquiries.waiting.${side}`)} />
        )}
      </View>
      <Text numberOfLines={2}>{preview || t('enquiries.photoOnly')}</Text>
      <Text variant="small" colour="muted">
        {dotted(car && carName(car, locale), formatAgo(updatedAt))}
      </Text>
    </Card>
  );
}
