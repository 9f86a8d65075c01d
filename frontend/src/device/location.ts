import { roundPosition } from '@chageun/domain/rules/geography';
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import type { Location, Whereabouts } from './location.types';

// A browser's permission prompt can stay unanswered for ever, so the limit covers it too.
const PATIENCE_MS = 15_000;

async function askDevice(): Promise<Whereabouts> {
  if (!(await requestForegroundPermissionsAsync()).granted) return 'refused';
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
  return roundPosition({ lat: coords.latitude, lng: coords.longitude });
}

export const location: Location = {
  find: () =>
    new Promise((resolve) => {
      const timer = setTimeout(() => resolve('lost'), PATIENCE_MS);
      void askDevice()
        .then(resolve, () => resolve('lost'))
        .finally(() => clearTimeout(timer));
    }),
};
