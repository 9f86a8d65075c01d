import { roundPosition } from '@chageun/domain/rules/geography';
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Platform } from 'react-native';
import type { Location, Whereabouts } from './location.types';

const PATIENCE_MS = 15_000;

function withinPatience<Answer>(asking: Promise<Answer>): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No answer in time')), PATIENCE_MS);
    void asking.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function askDevice(): Promise<Whereabouts> {
  const prompt = requestForegroundPermissionsAsync();
  // A browser's prompt can be ignored for ever. A phone's must be answered, however long that takes.
  if (!(await (Platform.OS === 'web' ? withinPatience(prompt) : prompt)).granted) return 'refused';
  const { coords } = await withinPatience(getCurrentPositionAsync({ accuracy: Accuracy.Balanced }));
  return roundPosition({ lat: coords.latitude, lng: coords.longitude });
}

export const location: Location = { find: () => askDevice().catch(() => 'lost') };
