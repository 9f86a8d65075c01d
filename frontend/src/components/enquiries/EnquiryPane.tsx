import type { Enquiry } from '@chageun/domain/contracts/enquiries';
import { readablePhone } from '@chageun/domain/rules/identifier';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUser } from '../../hooks/common/useUser';
import { useEnquiryThread } from '../../hooks/enquiries/useEnquiryThread';
import { callShop } from '../../hooks/shops/callShop';
import { Button, IconButton, Loaded, Screen, StaleNotice } from '../kit';
import { Composer } from '../thread/Composer';
import { MessageBubble } from '../thread/MessageBubble';
import { ThreadView } from '../thread/ThreadView';
import { SharedDetails } from './SharedDetails';

function BookOffer({
  enquiry: { shop, shopId, vehicleId, messages },
}: {
  enquiry: Enquiry;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!shop.certified || !messages.some(({ authorRole }) => authorRole === 'shop')) return null;
  const book = (): void =>
    router.push({ pathname: '/bookings/new', params: { shopId, ...(vehicleId && { vehicleId }) } });
  return (
    <View className="items-center">
      <Button small icon="calendar-check-outline" label={t('enquiries.book')} onPress={book} />
    </View>
  );
}

/** One enquiry, for its owner or its shop. */
export function EnquiryPane({ id, back }: { id: string; back: Href | (() => void) | false }): ReactElement {
  const { t } = useTranslation();
  const { role } = useUser();
  const { query, composer } = useEnquiryThread(id);
  const forOwner = role === 'owner';
  const shown = query.data;
  const name = (forOwner ? shown?.shop.name : shown?.ownerName) || t('enquiries.title');
  const phone = forOwner ? shown?.shop.phone : shown?.contactPhone;
  const otherSide = { name, icon: forOwner ? 'storefront-outline' : 'account-outline' } as const;

  const actions = (
    <>
      {phone ? (
        <IconButton
          icon="phone-outline"
          label={t('enquiries.call')}
          onPress={() => callShop({ phone: readablePhone(phone) })}
        />
      ) : null}
      {forOwner && shown && (
        <IconButton
          icon="storefront-outline"
          label={t('enquiries.seeShop')}
          onPress={() => router.push(`/shop/${shown.shopId}`)}
        />
      )}
    </>
  );
  return (
    <Screen plainTitle wide={back === false} scrolls={false} title={name} back={back} actions={actions}>
      <Loaded inset query={query}>
        {(enquiry) => (
          <>
            <ThreadView
              messages={enquiry.messages}
              header={<SharedDetails {...enquiry} />}
              renderMessage={(message) => (
                <MessageBubble
                  message={message}
                  mine={message.authorRole === role}
                  author={message.authorRole === role ? undefined : otherSide}
                />
              )}
              footer={
                <>
                  {forOwner && <BookOffer enquiry={enquiry} />}
                  <StaleNotice failed={query.isError} onRetry={() => void query.refetch()} />
                </>
              }
            />
            <Composer composer={composer} placeholder={t('enquiries.write')} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
