import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommentBox } from '../../hooks/community/useCommentBox';
import { Composer } from '../thread/Composer';
import { RulesSheet } from './RulesSheet';

export function CommentBox({ postId, onSent }: { postId: string; onSent: () => void }): ReactElement {
  const { t } = useTranslation();
  const { composer, rules } = useCommentBox(postId, onSent);
  return (
    <>
      <Composer textOnly composer={composer} placeholder={t('community.comment.placeholder')} />
      <RulesSheet rules={rules} />
    </>
  );
}
