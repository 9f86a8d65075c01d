import '@expo/metro-runtime';
import '../global.css';
import { registerRootComponent } from 'expo';
import { ExpoRoot, SplashScreen } from 'expo-router';
import type { ReactNode } from 'react';
import { Providers } from './components/shell/Providers';
import { handInDevice, type Device } from './device';

/** Starts the app on a device. An entry point may draw an `overlay` above every screen. */
export function mount(device: Device, overlay?: ReactNode): void {
  handInDevice(device);
  device.crashReports.start();
  void SplashScreen.preventAutoHideAsync();
  const routes = require.context('./app');
  registerRootComponent(() => (
    <Providers>
      <ExpoRoot context={routes} />
      {overlay}
    </Providers>
  ));
}
