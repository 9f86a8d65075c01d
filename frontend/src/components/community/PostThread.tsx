import type { Post } from '@chageun/domain/contracts/community';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useComments } from '../../hooks/community/usePost';
import { SCREEN_GUTTER } from '../../theme/sizes';
import { Button, Card, Loaded, Notice, SectionTitle, StaleNotice, Text } from '../kit';
import { PhotoStrip } from '../photos/PhotoStrip';
import { Byline } from './Byline';
import { CommentBox } from './CommentBox';
import { CommentCard } from './CommentCard';
import { PostTags } from './PostTags';

function Comments({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const comments = useComments(post.id);
  return (
    <Loaded query={comments} skeleton={[96, 96]}>
      {({ items }) => (
        <>
          <StaleNotice failed={comments.isError} onRetry={() => void comments.refetch()} />
          {comments.hasNextPage && (
            <Button
              kind="text"
              label={t('community.comment.earlier')}
              busy={comments.isFetchingNextPage}
              onPress={() => void comments.fetchNextPage()}
            />
          )}
          {items.length === 0 && post.visibility === 'visible' && (
            <Text colour="muted" align="center" style={styles.none}>
              {t('community.comment.none')}
            </Text>
          )}
          {[...items].reverse().map((comment) => (
            <CommentCard key={comment.id} comment={comment} post={post} />
          ))}
        </>
      )}
    </Loaded>
  );
}

export function PostThread({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const awaitsOwnComment = useRef(false);
  return (
    <>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onContentSizeChange={() => {
          if (awaitsOwnComment.current) scroller.current?.scrollToEnd();
          awaitsOwnComment.current = false;
        }}
      >
        {post.visibility !== 'visible' && (
          <Notice
            tone="warning"
            icon="eye-off-outline"
            message={t(`community.whyOnlyYou.${post.visibility}`)}
          />
        )}
        <Card size="summary">
          <Byline writing={post} />
          <Text role="heading" variant="title" selectable>
            {post.title}
          </Text>
          <Text selectable>{post.body}</Text>
          <PhotoStrip urls={post.images} size={96} />
          <PostTags post={post} />
        </Card>
        <SectionTitle title={t('community.commentCount', { count: post.commentCount })} />
        <Comments post={post} />
      </ScrollView>
      {post.visibility === 'visible' && (
        <CommentBox postId={post.id} onSent={() => (awaitsOwnComment.current = true)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: SCREEN_GUTTER, paddingTop: 4, paddingBottom: 20 },
  none: { paddingVertical: 24 },
});
