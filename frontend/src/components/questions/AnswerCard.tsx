import type { QuestionMessage } from '@chageun/domain/contracts/questions';
import { serviceItemName } from '@chageun/domain/rules/service-match';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUser } from '../../hooks/common/useUser';
import { useLocale } from '../../i18n';
import { formatWonRange } from '../../utils/format';
import { findShops } from '../../utils/navigation';
import { Button, Card, Divider, Notice, Pill, Text } from '../kit';
import { MessageBubble } from '../thread/MessageBubble';
import { UrgencyPill } from './Pills';

/** An engineer's message. Engineers see it as the owner does. */
export function AnswerCard({
  answer,
  vehicleId,
}: {
  answer: QuestionMessage;
  vehicleId: string;
}): ReactElement {
  const { t } = useTranslation();
  const forOwner = useUser().role === 'owner';
  const { authorName, urgency, cause, serviceItems, helpful } = answer;
  const needsShop = serviceItems.length > 0 || urgency === 'stop' || urgency === 'this_week';
  const services = serviceItems.map(({ key }) => key);
  return (
    <MessageBubble
      message={answer}
      mine={!forOwner}
      author={{ name: authorName ?? t('questions.thread.engineer'), icon: 'account-wrench-outline' }}
      badge={urgency && <UrgencyPill urgency={urgency} />}
    >
      {(cause !== null || serviceItems.length > 0) && <Findings answer={answer} />}
      {forOwner && urgency === 'stop' && (
        <Notice tone="error" icon="tow-truck" message={t('questions.safety.whoToCall')} />
      )}
      {forOwner && needsShop && (
        <Button
          icon="map-marker-outline"
          label={t('questions.thread.findShop')}
          onPress={() => findShops(vehicleId, services)}
        />
      )}
      {!forOwner && helpful && (
        <View className="items-start">
          <Pill tone="success" icon="thumb-up-outline" label={t('questions.thread.markedHelpful')} />
        </View>
      )}
    </MessageBubble>
  );
}

function Findings({ answer: { cause, serviceItems } }: { answer: QuestionMessage }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const total = (price: 'priceLowKrw' | 'priceHighKrw'): number =>
    serviceItems.reduce((sum, item) => sum + item[price], 0);
  return (
    <Card size="row" ground="page" style={{ padding: 12, gap: 10 }}>
      {cause !== null && (
        <View>
          <Text variant="small" colour="muted">
            {t('questions.thread.cause')}
          </Text>
          <Text variant="strong" selectable>
            {cause}
          </Text>
        </View>
      )}
      {cause !== null && serviceItems.length > 0 && <Divider />}
      {serviceItems.length > 0 && (
        <View className="gap-0.5">
          <Text variant="small" colour="muted">
            {t('questions.thread.prices')}
          </Text>
          {serviceItems.map((item) => (
            <PriceLine
              key={item.id}
              name={serviceItemName(item, locale)}
              low={item.priceLowKrw}
              high={item.priceHighKrw}
            />
          ))}
        </View>
      )}
      {serviceItems.length > 1 && (
        <>
          <Divider />
          <PriceLine
            name={t('questions.thread.total')}
            low={total('priceLowKrw')}
            high={total('priceHighKrw')}
          />
        </>
      )}
    </Card>
  );
}

function PriceLine({ name, low, high }: { name: string; low: number; high: number }): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text style={{ flexShrink: 1 }}>{name}</Text>
      <Text variant="strong" style={{ marginLeft: 'auto' }}>
        {formatWonRange(low, high)}
      </Text>
    </View>
  );
}
