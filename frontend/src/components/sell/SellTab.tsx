import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSaleSharing } from '../../hooks/sell/useSaleSharing';
import { useSaleSummary } from '../../hooks/sell/useSaleSummary';
import { SCREEN_GUTTER } from '../../theme/sizes';
import { usePalette } from '../../theme/usePalette';
import { Button, Chip, ChipRow, Loaded, ScrollBody, StaleNotice, Text } from '../kit';
import { SaleCard } from './SaleCard';
import { SoldCard } from './SoldCard';

export function SellTab({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const {
    query,
    hasPrice,
    choices: { showPlate, showPrice },
    choose,
  } = useSaleSummary(vehicle);
  const { pictureRef, preparing, share } = useSaleSharing(query.data);

  const footer = query.data && (
    <View className="flex-row gap-2">
      <Button kind="tonal" label={t('sell.share.text')} onPress={() => share('text')} />
      <Button
        kind="tonal"
        label={t('sell.share.pdf')}
        busy={preparing === 'pdf'}
        onPress={() => share('pdf')}
      />
      <Button
        fill
        icon="share-variant-outline"
        label={t('sell.share.image')}
        busy={preparing === 'image'}
        onPress={() => share('image')}
      />
    </View>
  );
  return (
    <ScrollBody footer={footer}>
      <Loaded query={query} skeleton={[100, 420]}>
        {(summary) => (
          <>
            <StaleNotice failed={query.error !== null} onRetry={() => void query.refetch()} />
            <View className="px-1">
              <Text role="heading" variant="section">
                {t('sell.options.title')}
              </Text>
              <Text variant="small" colour="muted">
                {t('sell.options.hint')}
              </Text>
            </View>
            <ChipRow>
              <Chip
                icon={showPlate ? 'eye-outline' : 'eye-off-outline'}
                label={t('sell.options.plate')}
                chosen={showPlate}
                onPress={() => choose({ showPlate: !showPlate })}
              />
              {hasPrice && (
                <Chip
                  icon={showPrice ? 'eye-outline' : 'eye-off-outline'}
                  label={t('sell.options.price')}
                  chosen={showPrice}
                  onPress={() => choose({ showPrice: !showPrice })}
                />
              )}
            </ChipRow>
            {/* The image takes in a margin of the page, so that the card's corners are not left transparent. */}
            <View
              ref={pictureRef}
              collapsable={false}
              style={{ margin: -SCREEN_GUTTER, padding: SCREEN_GUTTER, backgroundColor: palette.page }}
            >
              <SaleCard summary={summary} />
            </View>
            <SoldCard vehicle={vehicle} />
          </>
        )}
      </Loaded>
    </ScrollBody>
  );
}
