import { LIMITS } from '@chageun/domain/contracts/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCommentBox } from '../../hooks/community/useCommentBox';
import { TOUCH_TARGET } from '../../theme/sizes';
import { usePalette } from '../../theme/usePalette';
import { BareInput, IconButton } from '../kit';
import { RulesSheet } from './RulesSheet';

export function CommentBox({ postId, onSent }: { postId: string; onSent: () => void }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { typed, setTyped, rules, canSend, isSending, send } = useCommentBox(postId, onSent);
  return (
    <View className="flex-row items-end gap-1 py-2 pl-3 pr-1.5" style={{ backgroundColor: palette.bar }}>
      <BareInput
        multiline
        aria-label={t('community.comment.placeholder')}
        placeholder={t('community.comment.placeholder')}
        maxLength={LIMITS.textLength}
        readOnly={isSending}
        value={typed}
        onChangeText={setTyped}
        style={[styles.input, { backgroundColor: palette.card }]}
      />
      <IconButton icon="send" label={t('common.send')} disabled={!canSend} onPress={send} />
      <RulesSheet rules={rules} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH_TARGET,
    maxHeight: 132,
    borderRadius: TOUCH_TARGET / 2,
    paddingHorizontal: 16,
    paddingVertical: 11,
  },
});
