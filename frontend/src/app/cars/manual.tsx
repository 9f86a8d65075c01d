import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CarForm } from '../../components/garage/CarForm';

export default function ManualCarScreen(): ReactElement {
  const { plate, maker, model } = useLocalSearchParams<{ plate?: string; maker?: string; model?: string }>();
  return <CarForm car={{ plate, maker, model }} />;
}
