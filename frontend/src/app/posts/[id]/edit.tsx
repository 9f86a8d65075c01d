import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { PostEditor } from '../../../components/community/PostEditor';
import { PostGate } from '../../../components/community/PostGate';
import { useUser } from '../../../hooks/common/useUser';

export default function EditPostScreen(): ReactElement {
  const user = useUser();
  return (
    <PostGate>
      {(post) =>
        post.authorId === user.id ? (
          <PostEditor key={post.id} post={post} />
        ) : (
          <Redirect href={`/posts/${post.id}`} />
        )
      }
    </PostGate>
  );
}
