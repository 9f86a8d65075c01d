import { useIsFocused } from 'expo-router';

/** Spread into a thread's query: it is polled while its screen is in front, so a reply shows within three seconds. */
export function useLiveThread(): { refetchInterval: number; staleTime: number; subscribed: boolean } {
  return { refetchInterval: 2_000, staleTime: 0, subscribed: useIsFocused() };
}
