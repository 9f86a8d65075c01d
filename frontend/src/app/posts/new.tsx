import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PostEditor } from '../../components/community/PostEditor';

export default function NewPostScreen(): ReactElement {
  return <PostEditor startingModel={useLocalSearchParams<{ model?: string }>().model} />;
}
