import type { Comment, Post } from '@chageun/domain/contracts/community';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUser } from '../../hooks/common/useUser';
import { useCommentEdit } from '../../hooks/community/useCommentEdit';
import { toggleSolution } from '../../hooks/community/useWritingActions';
import { Button, Card, FormField, Notice, Pill, Sheet, Text } from '../kit';
import { Byline } from './Byline';
import { WritingMenu } from './WritingMenu';

function CommentEditSheet({ comment, onClose }: { comment: Comment; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { control, save, isSaving } = useCommentEdit(comment, onClose);
  return (
    <Sheet
      open
      title={t('community.comment.editTitle')}
      onClose={onClose}
      footer={<Button label={t('common.save')} busy={isSaving} onPress={save} />}
    >
      <FormField multiline autoFocus control={control} name="body" label={t('community.comment.title')} />
    </Sheet>
  );
}

export function CommentCard({ comment, post }: { comment: Comment; post: Post }): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setEditing] = useState(false);
  const { visibility, isSolution } = comment;
  const mayMark = useUser().id === post.authorId && post.visibility !== 'removed';
  const isByPostAuthor = comment.authorId !== null && comment.authorId === post.authorId;
  const marking = {
    icon: 'check-circle-outline',
    label: t(isSolution ? 'community.comment.unmarkSolution' : 'community.comment.markSolution'),
    onPress: () => toggleSolution(comment),
  } as const;
  return (
    <Card size="row" style={styles.card} testID="comment">
      <Byline writing={comment} note={isByPostAuthor && t('community.comment.byAuthor')}>
        <View className="-my-1 -mr-3">
          <WritingMenu
            kind="comment"
            writing={comment}
            label={t('community.comment.menu', { name: comment.authorName ?? t('community.deletedUser') })}
            onEdit={() => setEditing(true)}
            first={mayMark && marking}
          />
        </View>
      </Byline>
      <Text selectable>{comment.body}</Text>
      {visibility !== 'visible' && (
        <Notice tone="warning" icon="eye-off-outline" message={t(`community.whyOnlyYou.${visibility}`)} />
      )}
      {isSolution && (
        <View className="items-start">
          <Pill tone="success" icon="check" label={t('community.comment.solution')} />
        </View>
      )}
      {mayMark && !post.solved && !isByPostAuthor && (
        <View className="-mb-2 -ml-3 -mt-1 items-start">
          <Button small kind="text" {...marking} />
        </View>
      )}
      {isEditing && <CommentEditSheet comment={comment} onClose={() => setEditing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 8, paddingVertical: 14 } });
