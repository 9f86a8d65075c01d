import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CardMessage } from '../../hooks/scan/useCardMessage';
import { MOST_AT_ONCE, type Scan } from '../../hooks/scan/useScan';
import { Button, Card, FormField, ListRow, Notice, Screen, Sheet, Text } from '../kit';
import { PhotoStage } from './PhotoStage';
import { ViewfinderDrawing } from './ViewfinderDrawing';

export function ScanStart({ scan }: { scan: Scan }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('scan.title')}
      footer={<Button icon="camera-outline" label={t('photos.take')} onPress={() => scan.start('camera')} />}
    >
      {scan.cameraRefused && (
        <Notice
          tone="warning"
          icon="camera-off-outline"
          title={t('photos.refused.title')}
          message={t('photos.refused.message')}
          action={{ label: t('photos.refused.openSettings'), onPress: scan.openSettings }}
        />
      )}
      {scan.waitingCount > 0 && (
        <Notice
          tone="chosen"
          icon="receipt-text-outline"
          message={t('scan.waiting.toReview', { count: scan.waitingCount })}
          onPress={scan.reviewWaiting}
        />
      )}
      <PhotoStage>
        <View className="w-full grow justify-center gap-1 p-2">
          <ViewfinderDrawing />
          <Text variant="screenTitle" colour="onPhoto" align="center" style={{ paddingTop: 16 }}>
            {t('scan.start.headline')}
          </Text>
          <Text variant="small" colour="onPhoto" align="center">
            {t('scan.start.tip')}
          </Text>
        </View>
      </PhotoStage>
      <Card style={{ gap: 0, paddingHorizontal: 0, paddingVertical: 4 }}>
        <ListRow
          chevron
          icon="image-multiple-outline"
          title={t('photos.choose')}
          detail={t('scan.start.library', { most: MOST_AT_ONCE })}
          onPress={() => scan.start('library')}
        />
        <ListRow
          chevron
          icon="message-text-outline"
          title={t('scan.paste.title')}
          detail={t('scan.start.pasteDetail')}
          onPress={() => scan.cardMessage.setOpen(true)}
        />
        <ListRow chevron icon="pencil-outline" title={t('scan.manual')} onPress={scan.enterByHand} />
      </Card>
      <CardMessageSheet message={scan.cardMessage} />
    </Screen>
  );
}

function CardMessageSheet({ message }: { message: CardMessage }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('scan.paste.title')}
      open={message.isOpen}
      onClose={() => message.setOpen(false)}
      footer={
        <View className="flex-row gap-2">
          <Button
            kind="tonal"
            icon="content-paste"
            label={t('scan.paste.fromClipboard')}
            onPress={message.paste}
          />
          <Button fill label={t('scan.paste.read')} busy={message.reading} onPress={message.read} />
        </View>
      }
    >
      <FormField
        multiline
        control={message.control}
        name="text"
        label={t('scan.paste.field')}
        placeholder={t('scan.paste.example')}
        hint={t('scan.paste.hint')}
        autoCorrect={false}
        style={{ height: 170 }}
      />
    </Sheet>
  );
}
