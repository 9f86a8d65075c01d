import type { Page } from '@chageun/domain/contracts/common';
import type { Post } from '@chageun/domain/contracts/community';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement } from 'react';
import { FlatList, type ListRenderItem, StyleSheet, View } from 'react-native';
import { FLOATING_BUTTON_CLEARANCE, SCREEN_GUTTER } from '../../theme/sizes';
import { Loaded, Skeleton, StaleNotice, usePullToRefresh } from '../kit';
import { PostCard } from './PostCard';

const renderPost: ListRenderItem<Post> = ({ item }) => <PostCard post={item} />;

export function FeedList({
  posts,
  empty,
}: {
  posts: UseInfiniteQueryResult<Page<Post>>;
  empty: ReactElement;
}): ReactElement {
  const refreshControl = usePullToRefresh(posts.refetch);
  const loadMore = (): void => void posts.fetchNextPage({ cancelRefetch: false });
  return (
    <Loaded inset query={posts} skeleton={[150, 120, 150]}>
      {({ items }) => (
        <>
          <View className="px-3">
            <StaleNotice
              failed={posts.isError}
              onRetry={posts.isFetchNextPageError ? loadMore : () => void posts.refetch()}
            />
          </View>
          <FlatList
            data={items}
            renderItem={renderPost}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            onEndReached={posts.hasNextPage && !posts.isError ? loadMore : undefined}
            ListEmptyComponent={empty}
            ListFooterComponent={posts.isFetching && posts.hasNextPage ? <Skeleton heights={[120]} /> : null}
            refreshControl={refreshControl}
          />
        </>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: 4,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
});
