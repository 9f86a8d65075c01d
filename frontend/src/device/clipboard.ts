import { getStringAsync } from 'expo-clipboard';
import type { Clipboard } from './clipboard.types';

export const clipboard: Clipboard = { readText: () => getStringAsync().catch(() => '') };
