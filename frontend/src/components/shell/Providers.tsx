import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider, Portal } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { UserContext } from '../../hooks/common/useUser';
import { useStartUp } from '../../hooks/shell/useStartUp';
import { usePreferences } from '../../stores/preferences';
import { useSession } from '../../stores/session';
import { dressWindow } from '../../theme/dressWindow';
import { PALETTES } from '../../theme/palette';
import { paperTheme } from '../../theme/paperTheme';
import { PaletteContext } from '../../theme/usePalette';
import { useSystemScheme } from '../../theme/useSystemScheme';
import { ConfirmHost } from '../kit/ConfirmHost';
import { ToastHost } from '../kit/ToastHost';

export function Providers({ children }: { children: ReactNode }): ReactElement | null {
  const queryClient = useStartUp();
  const user = useSession((session) => session.user);
  const { appearance, locale } = usePreferences();
  const systemScheme = useSystemScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const palette = PALETTES[scheme];
  const theme = useMemo(() => paperTheme(scheme), [scheme]);
  useEffect(() => dressWindow({ appearance, locale, ground: palette.page }), [appearance, locale, palette]);
  if (!queryClient) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, overflow: 'hidden', backgroundColor: palette.page }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <UserContext value={user}>
              <PaletteContext value={palette}>
                <PaperProvider theme={theme}>
                  <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
                  {/* A host of our own keeps sheets and dialogs under the toasts. */}
                  <Portal.Host>
                    {children}
                    <ConfirmHost />
                  </Portal.Host>
                  <ToastHost />
                </PaperProvider>
              </PaletteContext>
            </UserContext>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
