import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { BackgroundWork } from '../components/shell/BackgroundWork';
import { gatedScreen } from '../components/shell/RouteGate';
import { useOptionalUser } from '../hooks/common/useUser';
import { usePalette } from '../theme/usePalette';

export { CrashScreen as ErrorBoundary } from '../components/shell/CrashScreen';

// Off by default in a browser, where a hidden tab would stay within reach of keyboard and screen reader.
if (Platform.OS === 'web') enableScreens();

export default function ShellLayout(): ReactElement {
  const palette = usePalette();
  const user = useOptionalUser();
  return (
    <>
      <Stack
        screenLayout={gatedScreen}
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }}
      />
      {user && <BackgroundWork key={user.id} />}
    </>
  );
}
