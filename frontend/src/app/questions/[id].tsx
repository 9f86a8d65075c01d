import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { OwnerThread } from '../../components/questions/OwnerThread';

export default function QuestionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OwnerThread key={id} id={id} />;
}
