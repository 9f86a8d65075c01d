import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AnswerComposer } from '../../hooks/console/useEngineerThread';
import { useSavedReplies } from '../../hooks/console/useSavedReplies';
import { Button, Card, Chip, EmptyState, IconButton, Loaded, Sheet, Text } from '../kit';
import { UrgencyPill } from '../questions/Pills';

export function SavedRepliesChip({ composer }: { composer: AnswerComposer }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { query, insert, saving, saveDraft, remove } = useSavedReplies(composer);
  return (
    <>
      <Chip icon="text-box-outline" label={t('questions.saved.title')} onPress={() => setOpen(true)} />
      <Sheet
        title={t('questions.saved.title')}
        open={open}
        onClose={() => setOpen(false)}
        footer={
          <Button
            kind="tonal"
            icon="plus"
            label={t('questions.saved.save')}
            disabled={composer.draft.body.trim() === ''}
            busy={saving}
            onPress={saveDraft}
          />
        }
      >
        {query.data?.length === 0 && (
          <EmptyState icon="text-box-outline" message={t('questions.saved.empty')} />
        )}
        <Loaded query={query} skeleton={[76, 76]}>
          {(replies) =>
            replies.map((reply) => (
              <View key={reply.id} className="flex-row items-center gap-1">
                <Card
                  size="row"
                  style={{ flex: 1, padding: 12, gap: 4 }}
                  onPress={() => {
                    insert(reply);
                    setOpen(false);
                  }}
                >
                  <View className="flex-row flex-wrap items-center justify-between gap-1">
                    {reply.cause !== '' && <Text variant="strong">{reply.cause}</Text>}
                    {reply.urgency && <UrgencyPill urgency={reply.urgency} />}
                  </View>
                  <Text variant="small" colour="muted" numberOfLines={3}>
                    {reply.body}
                  </Text>
                </Card>
                <IconButton
                  icon="trash-can-outline"
                  colour="muted"
                  label={t('questions.saved.remove')}
                  onPress={() => remove(reply)}
                />
              </View>
            ))
          }
        </Loaded>
      </Sheet>
    </>
  );
}
