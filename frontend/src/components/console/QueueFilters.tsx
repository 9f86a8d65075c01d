import { MOST_COUNTED, type QueueView, queueViewSchema } from '@chageun/domain/contracts/question-queue';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { QuestionQueue } from '../../hooks/console/useQuestionQueue';
import { Button, Chip, ChipRow, IconButton, SearchField, Segmented, Sheet } from '../kit';
import { CategoryTiles } from '../questions/CategoryTiles';

export function QueueFilters({
  queue: { filter, changeFilter, counts },
}: {
  queue: QuestionQueue;
}): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { view, search = '', category, only } = filter;

  function nameOf(value: QueueView): string {
    const name = t(`questions.queue.view.${value}`);
    const count = value === 'done' ? 0 : counts?.[value];
    return count ? `${name} ${count}${count === MOST_COUNTED ? '+' : ''}` : name;
  }

  return (
    <View className="gap-2 px-3 pb-3">
      <Segmented
        options={queueViewSchema.options.map((value) => ({ value, label: nameOf(value) }))}
        value={view}
        onChange={(chosen) => changeFilter({ view: chosen })}
      />
      <SearchField
        placeholder={t('questions.queue.search')}
        value={search}
        onChangeText={(typed) => changeFilter({ search: typed })}
        trailing={
          <IconButton icon="tune-variant" label={t('questions.queue.filter')} onPress={() => setOpen(true)} />
        }
      />
      {(category ?? only) && (
        <ChipRow>
          {category && (
            <Chip
              label={t(`questions.category.${category}`)}
              trailingIcon="close"
              onPress={() => changeFilter({ category: undefined })}
            />
          )}
          {only && (
            <Chip
              label={t(`questions.queue.only.${only}`)}
              trailingIcon="close"
              onPress={() => changeFilter({ only: undefined })}
            />
          )}
        </ChipRow>
      )}
      <Sheet
        title={t('questions.queue.filter')}
        open={open}
        onClose={() => setOpen(false)}
        footer={<Button label={t('common.done')} onPress={() => setOpen(false)} />}
      >
        <ChipRow>
          {(['safety', 'answered_by_me'] as const).map((value) => (
            <Chip
              key={value}
              label={t(`questions.queue.only.${value}`)}
              chosen={only === value}
              onPress={() => changeFilter({ only: only === value ? undefined : value })}
            />
          ))}
        </ChipRow>
        <CategoryTiles
          label={t('questions.queue.category')}
          chosen={category ?? null}
          onChoose={(value) => changeFilter({ category: category === value ? undefined : value })}
        />
      </Sheet>
    </View>
  );
}
