import { LIMITS } from '@chageun/domain/contracts/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { MessageComposer } from '../../hooks/thread/useComposer';
import { TOUCH_TARGET } from '../../theme/sizes';
import { usePalette } from '../../theme/usePalette';
import { BareInput, FieldNote, IconButton, Text } from '../kit';
import { PhotoTray } from '../photos/PhotoTray';
import { sendShortcut } from './sendShortcut';

interface ComposerProps {
  composer: MessageComposer;
  /** Also the field's name for a screen reader. */
  placeholder: string;
  textOnly?: boolean;
}

/** The bar at the foot of a thread. */
export function Composer({ composer, placeholder, textOnly }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { draft, edit, uploads, canSend, sending, problem, send } = composer;
  return (
    <View style={{ backgroundColor: palette.bar }}>
      <View className="px-3">
        <PhotoTray uploads={uploads} hideWhenEmpty />
        {problem !== null && (
          <View className="pt-2">
            <FieldNote tone="error" text={problem} />
          </View>
        )}
      </View>
      <View className="flex-row items-end gap-0.5 px-1 py-2.5">
        {textOnly ? (
          <View className="w-1.5" />
        ) : (
          <IconButton
            icon="camera-outline"
            label={t('thread.addPhoto')}
            disabled={uploads.isFull}
            onPress={uploads.add}
          />
        )}
        <View style={[styles.field, { backgroundColor: palette.card }]}>
          {/* An unseen copy of the words gives the field its height, the same way on every platform. */}
          <Text
            aria-hidden
            numberOfLines={5}
            style={[styles.words, styles.unseen]}
          >{`${draft.body}\u200b`}</Text>
          <BareInput
            multiline
            aria-label={placeholder}
            placeholder={placeholder}
            maxLength={LIMITS.textLength}
            value={draft.body}
            onChangeText={(body) => edit({ body })}
            onKeyPress={sendShortcut(send)}
            style={[styles.words, StyleSheet.absoluteFill]}
          />
        </View>
        {sending ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={palette.primary}
            style={styles.spinner}
          />
        ) : (
          <IconButton icon="send" label={t('common.send')} disabled={!canSend} onPress={send} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, borderRadius: TOUCH_TARGET / 2, overflow: 'hidden' },
  words: {
    paddingHorizontal: 16,
    paddingTop: 11,
    paddingBottom: 11,
    fontSize: 16,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
  unseen: { opacity: 0 },
  spinner: { width: TOUCH_TARGET, height: TOUCH_TARGET },
});
