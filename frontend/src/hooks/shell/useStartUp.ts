import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { useLocales } from 'expo-localization';
import { SplashScreen } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { z } from 'zod';
import { queryClient } from '../../data/queryCache';
import { restoreServerOffset } from '../../data/serverClock';
import { restoreSession } from '../../data/session';
import { device } from '../../device';
import { validationText } from '../../i18n/validationText';
import { applyPreferences, restorePreferences } from '../../stores/preferences';
import { FONT_FILES } from '../../theme/fontFiles';
import { TYPEFACE } from '../../theme/typography';

const FONTS = {
  [TYPEFACE.regular]: FONT_FILES.regular,
  [TYPEFACE.bold]: FONT_FILES.bold,
  [TYPEFACE.rounded]: FONT_FILES.rounded,
  ...MaterialCommunityIcons.font,
};

async function startUp(): Promise<void> {
  z.config({ customError: validationText });
  onlineManager.setEventListener(device().watchConnection);
  focusManager.setEventListener((setFocused) => {
    const watching = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => watching.remove();
  });
  // None of these is worth keeping the app shut for.
  const steps = await Promise.allSettled([
    loadAsync(FONTS),
    restorePreferences(),
    restoreSession(),
    restoreServerOffset(),
  ]);
  for (const step of steps) if (step.status === 'rejected') device().crashReports.send(step.reason);
}

/** Null until the fonts and what the device has stored are loaded. */
export function useStartUp(): QueryClient | null {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    void startUp().then(() => {
      setReady(true);
      SplashScreen.hide();
    });
  }, []);
  const deviceLanguage = useLocales()[0].languageCode;
  useEffect(() => void applyPreferences(), [deviceLanguage]);
  return ready ? queryClient : null;
}
