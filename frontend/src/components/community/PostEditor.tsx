import type { Post } from '@chageun/domain/contracts/community';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePostEditor } from '../../hooks/community/usePostEditor';
import { Button, Chip, ChipRow, FormField, IconButton, Screen, SectionTitle } from '../kit';
import { PhotoTray } from '../photos/PhotoTray';
import { ModelChips } from './ModelChips';
import { RulesSheet } from './RulesSheet';

export function PostEditor({ post, startingModel }: { post?: Post; startingModel?: string }): ReactElement {
  const { t } = useTranslation();
  const { control, model, setModel, uploads, rules, send, isSending, discard } = usePostEditor(
    post,
    startingModel ?? null,
  );
  return (
    <Screen
      title={t(post ? 'community.editor.editTitle' : 'community.write')}
      back="/community"
      actions={
        discard && (
          <IconButton icon="trash-can-outline" label={t('community.editor.discard')} onPress={discard} />
        )
      }
      footer={
        <Button
          label={t(post ? 'common.save' : 'community.editor.publish')}
          busy={isSending || uploads.isUploading}
          disabled={uploads.hasFailed}
          onPress={send}
        />
      }
    >
      <FormField control={control} name="title" label={t('community.editor.title')} />
      <FormField
        multiline
        control={control}
        name="body"
        label={t('community.editor.body')}
        placeholder={t('community.editor.bodyExample')}
        style={{ minHeight: 200 }}
      />
      <PhotoTray uploads={uploads} />
      <SectionTitle title={t('community.editor.model')} />
      <ChipRow>
        <Chip label={t('community.editor.anyModel')} chosen={model === null} onPress={() => setModel(null)} />
        <ModelChips value={model} onChange={setModel} />
      </ChipRow>
      <RulesSheet rules={rules} />
    </Screen>
  );
}
