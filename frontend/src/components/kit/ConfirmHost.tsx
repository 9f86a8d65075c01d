import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFeedback } from '../../stores/feedback';
import { RADIUS } from '../../theme/sizes';
import { usePalette } from '../../theme/usePalette';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** Draws the dialog that `confirm` asks for. */
export function ConfirmHost(): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const asking = useFeedback((feedback) => feedback.asking);
  if (!asking) return null;
  const { title, message, confirmLabel, cancelLabel, destructive, answer } = asking;
  return (
    <Overlay label={title} place="center" onClose={() => answer(false)}>
      <View style={[styles.dialog, { backgroundColor: palette.card }]}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {message !== undefined && (
          <ScrollView>
            <Text colour="muted">{message}</Text>
          </ScrollView>
        )}
        <View className="flex-row flex-wrap justify-end gap-2 pt-3">
          <Button small kind="text" label={cancelLabel ?? t('common.cancel')} onPress={() => answer(false)} />
          <Button
            small
            kind={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answer(true)}
          />
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    width: '88%',
    maxWidth: 400,
    alignSelf: 'center',
    gap: 10,
    padding: 22,
    borderRadius: RADIUS.sheet,
    pointerEvents: 'auto',
  },
});
