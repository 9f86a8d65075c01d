import type { BrowserContextOptions } from '@playwright/test';

export const IN_GANGNAM: BrowserContextOptions = {
  permissions: ['geolocation'],
  geolocation: { latitude: 37.497942, longitude: 127.027621 },
};
