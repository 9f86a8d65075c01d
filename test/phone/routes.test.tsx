import { randomUUID } from 'node:crypto';
import { EVERY_ROLE } from '@chageun/domain/contracts/common';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { en } from '../../frontend/src/i18n/en';
import { addVehicle } from '../memory-api/garage';
import { SAMPLE_SHOP } from '../memory-api/shops';
import { screensOf } from '../support/screen-files';
import { renderApp } from './support/render-app';

test.each(EVERY_ROLE)(
  'every screen of the %s renders on a phone, and the in-memory API answers it',
  async (role) => {
    const id = randomUUID();
    const { api, pathname } = await renderApp('/', {
      user: { role, shopId: role === 'shop' ? SAMPLE_SHOP.id : null },
      arrange: (api, user) => addVehicle(api, user.id, { id }),
    });
    for (const path of screensOf(role).map((file) =>
      file.replace('[id]', id).replace('[key]', 'engine-oil'),
    )) {
      const params = { vehicleId: id, shopId: SAMPLE_SHOP.id, category: 'fuel', plate: '99가9999' };
      await act(async () => router.replace({ pathname: path, params }));
      await act(() => jest.advanceTimersByTimeAsync(100));
      expect({ path: pathname(), crashed: screen.queryByText(en.common.crash.message) !== null }).toEqual({
        path,
        crashed: false,
      });
    }
    expect([...new Set(api.unanswered)]).toEqual([]);
  },
);
