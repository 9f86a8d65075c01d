import type { Post } from '@chageun/domain/contracts/community';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePost } from '../../hooks/community/usePost';
import { EmptyState, Loaded, Screen } from '../kit';

/** Gives a screen under `posts/[id]` its post, or stands in for it while the post is loading or gone. */
export function PostGate({ children }: { children: (post: Post) => ReactElement }): ReactElement {
  const { t } = useTranslation();
  const post = usePost(useLocalSearchParams<{ id: string }>().id);
  if (post.data) return children(post.data);
  const toFeed = { label: t('community.post.toFeed'), onPress: () => router.dismissTo('/community') };
  return (
    <Screen title={t('community.post.title')} back="/community">
      <Loaded query={post} skeleton={[220, 96, 96]}>
        {() => <EmptyState icon="comment-off-outline" message={t('community.post.gone')} action={toFeed} />}
      </Loaded>
    </Screen>
  );
}
