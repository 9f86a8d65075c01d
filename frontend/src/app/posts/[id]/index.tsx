import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PostGate } from '../../../components/community/PostGate';
import { PostThread } from '../../../components/community/PostThread';
import { WritingMenu } from '../../../components/community/WritingMenu';
import { Screen } from '../../../components/kit';

export default function PostScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <PostGate>
      {(post) => (
        <Screen
          title={t('community.post.title')}
          back="/community"
          scrolls={false}
          actions={
            <WritingMenu
              kind="post"
              writing={post}
              label={t('community.post.menu')}
              onEdit={() => router.push(`/posts/${post.id}/edit`)}
            />
          }
        >
          <PostThread key={post.id} post={post} />
        </Screen>
      )}
    </PostGate>
  );
}
