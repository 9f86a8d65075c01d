import type { Page } from '@chageun/domain/contracts/common';
import type { Post } from '@chageun/domain/contracts/community';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { FlatList, type ListRenderItem, RefreshControl, StyleSheet, View } from 'react-native';
import { FLOATING_BUTTON_CLEARANCE, SCREEN_GUTTER } from '../../theme/sizes';
import { usePalette } from '../../theme/usePalette';
import { Loaded, Skeleton, StaleNotice } from '../kit';
import { PostCard } from './PostCard';

const renderPost: ListRenderItem<Post> = ({ item }) => <PostCard post={item} />;

export function FeedList({
  posts,
  empty,
}: {
  posts: UseInfiniteQueryResult<Page<Post>>;
  empty: ReactElement;
}): ReactElement {
  const palette = usePalette();
  const [isPulled, setPulled] = useState(false);
  const refresh = (): void => {
    setPulled(true);
    void posts.refetch().finally(() => setPulled(false));
  };
  const loadMore = (): void => void posts.fetchNextPage({ cancelRefetch: false });
  return (
    <Loaded inset query={posts} skeleton={[150, 120, 150]}>
      {({ items }) => (
        <>
          <View className="px-3">
            <StaleNotice failed={posts.isError} onRetry={posts.isFetchNextPageError ? loadMore : refresh} />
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
            refreshControl={
              <RefreshControl
                refreshing={isPulled && !posts.isPaused}
                onRefresh={refresh}
                tintColor={palette.primary}
                colors={[palette.primary]}
                progressBackgroundColor={palette.card}
              />
            }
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
