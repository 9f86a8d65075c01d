import type { Quote } from '@chageun/domain/contracts/quotes';
import { carName } from '@chageun/domain/rules/car-names';
import { aboveStandardKrw, countsAsHigh, totalWithVat } from '@chageun/domain/rules/quote-flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from '../../theme/icons';
import { useLocale } from '../../i18n';
import { formatAgo, formatDate } from '../../utils/dates';
import { dotted, formatKm, formatWon } from '../../utils/format';
import { Card, DetailRow, Divider, IconDisc, Text } from '../kit';
import { PhotoStrip } from '../photos/PhotoStrip';

/** The car, the totals and what has been said about a quote. */
export function QuoteSummary({
  quote,
  withPhoto = true,
}: {
  quote: Quote;
  withPhoto?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { car, lines, vatIncluded } = quote;
  const above = aboveStandardKrw(lines, vatIncluded);
  const calm = quote.status === 'reviewed' ? 'noneHigh' : 'noneFlagged';
  return (
    <>
      <Card size="summary">
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="title">{carName(car, locale)}</Text>
            <Text variant="small" colour="muted">
              {dotted(car.year, t(`common.fuelType.${car.fuelType}`), formatKm(car.mileageKm))}
            </Text>
            <Text variant="small" colour="muted">
              {dotted(
                formatDate(quote.createdAt),
                quote.shopName,
                !vatIncluded && t('quotes.staff.beforeVat'),
              )}
            </Text>
          </View>
          {withPhoto && quote.imageUrl !== null && <PhotoStrip urls={[quote.imageUrl]} size={64} />}
        </View>
        <Divider />
        <DetailRow
          label={t('quotes.total')}
          value={<Text variant="title">{formatWon(totalWithVat(lines, vatIncluded))}</Text>}
        />
        {above > 0 ? (
          <DetailRow
            label={t('quotes.detail.above')}
            value={
              <Text variant="title" colour="error">
                {formatWon(above)}
              </Text>
            }
          />
        ) : (
          <Text colour="muted">{t(`quotes.detail.${lines.some(countsAsHigh) ? 'someHigh' : calm}`)}</Text>
        )}
      </Card>
      {quote.note !== '' && (
        <Remark
          icon="account-outline"
          title={t('quotes.detail.note')}
          words={quote.note}
          at={quote.createdAt}
        />
      )}
      {quote.comment !== null && quote.reviewedAt !== null && (
        <Remark
          icon="account-wrench-outline"
          title={t('quotes.detail.comment')}
          words={quote.comment}
          at={quote.reviewedAt}
        />
      )}
    </>
  );
}

function Remark({
  icon,
  title,
  words,
  at,
}: {
  icon: IconName;
  title: string;
  words: string;
  at: string;
}): ReactElement {
  return (
    <Card style={{ gap: 8 }}>
      <View className="flex-row items-center gap-2.5">
        <IconDisc name={icon} size={32} />
        <Text fill variant="strong">
          {title}
        </Text>
        <Text variant="caption" colour="muted">
          {formatAgo(at)}
        </Text>
      </View>
      <Text selectable>{words}</Text>
    </Card>
  );
}
