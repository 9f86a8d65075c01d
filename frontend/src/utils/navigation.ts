import { router, type Href } from 'expo-router';

/** After a reload or a push there is no history, so Back goes to `fallback`. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
