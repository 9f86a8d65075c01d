import { openURL } from 'expo-linking';
import type { Dialler } from './dialler.types';

export const dialler: Dialler = {
  // Shops list a run of lines as 02-123-4567~9.
  dial: (phone) => openURL(`tel:${phone.replace(/[~,/].*|[^\d+]/g, '')}`),
};
