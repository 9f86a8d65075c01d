import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { QuotePhoto } from '../../hooks/quotes/useQuotePhoto';
import { Card, IconButton, ListRow } from '../kit';
import { PhotoSourceSheet } from '../photos/PhotoSourceSheet';
import { PhotoStrip } from '../photos/PhotoStrip';
import { ReadingProgress } from '../scan/PhotoStage';

export function QuotePhotoCard({
  photo,
  imageUrl,
  onRemove,
}: {
  photo: QuotePhoto;
  imageUrl: string | null;
  onRemove: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  if (photo.readingUri) {
    return (
      <View className="h-56">
        <ReadingProgress url={photo.readingUri} label={t('quotes.form.reading')} />
        <View className="absolute right-2 top-2">
          <IconButton onDisc icon="close" label={t('common.cancel')} onPress={photo.cancel} />
        </View>
      </View>
    );
  }
  if (imageUrl) {
    return (
      <Card style={{ paddingVertical: 2, paddingLeft: 12, paddingRight: 4 }}>
        <ListRow
          flush
          leading={<PhotoStrip urls={[imageUrl]} size={56} />}
          title={t('quotes.form.attached')}
          detail={t('quotes.form.attachedDetail')}
          trailing={
            <IconButton icon="close" colour="muted" label={t('expense.removePhoto')} onPress={onRemove} />
          }
        />
      </Card>
    );
  }
  return (
    <>
      <Card ground="secondaryContainer" style={{ paddingVertical: 6 }} onPress={() => setAsking(true)}>
        <ListRow
          flush
          chevron
          icon="camera-outline"
          tone="plain"
          title={t('quotes.form.photo.title')}
          detail={t('quotes.form.photo.detail')}
        />
      </Card>
      <PhotoSourceSheet open={asking} onClose={() => setAsking(false)} onChoose={photo.add} />
    </>
  );
}
