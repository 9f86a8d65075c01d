import type { Post } from '@chageun/domain/contracts/community';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/sizes';
import { formatAgo } from '../../utils/dates';
import { Card, Icon, Text } from '../kit';
import { StoredPhoto } from '../photos/StoredPhoto';
import { PostTags } from './PostTags';

const PREVIEW_LENGTH = 200;

export function PostCard({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const [photo] = post.images;
  return (
    <Card style={styles.card} onPress={() => router.push(`/posts/${post.id}`)}>
      <PostTags post={post} />
      <View className="flex-row gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="subtitle" numberOfLines={2}>
            {post.title}
          </Text>
          <Text colour="muted" numberOfLines={2} style={styles.preview}>
            {post.body.slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ')}
          </Text>
        </View>
        {photo !== undefined && <StoredPhoto key={photo} thumbnail url={photo} style={styles.photo} />}
      </View>
      <View className="flex-row items-center gap-1">
        <Text variant="small" colour="muted" numberOfLines={1} style={styles.author}>
          {post.authorName ?? t('community.deletedUser')}
        </Text>
        <Text variant="small" colour="muted" style={styles.time}>
          · {formatAgo(post.createdAt)}
        </Text>
        <Icon name="comment-outline" size={15} colour={post.commentCount > 0 ? 'primary' : 'muted'} />
        <Text variant="small" colour={post.commentCount > 0 ? 'primary' : 'muted'} style={styles.count}>
          {t('community.commentCount', { count: post.commentCount })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, marginBottom: 10 },
  preview: { fontSize: 14, lineHeight: 21 },
  photo: { width: 72, height: 72, borderRadius: RADIUS.row, overflow: 'hidden' },
  author: { flexShrink: 1 },
  time: { flexGrow: 1, flexShrink: 0, paddingRight: 8 },
  count: { flexShrink: 0 },
});
