import { vehicleRoutes } from '@chageun/domain/contracts/vehicles';
import { expect, onTestFinished, test, vi } from 'vitest';
import { LOGINS } from '../../dev/logins.ts';
import { loadSamples } from '../../dev/samples/index.ts';
import { loadOnce } from '../../dev/samples/load-once.ts';
import { startTestServer } from '../support/server.ts';

test('the sample data loads once, also after a start that was interrupted', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const load = vi.fn(() => loadSamples(server.app, server.clock));
  load.mockImplementationOnce(() => server.signIn().then(() => Promise.reject(new Error('Interrupted'))));
  await expect(loadOnce(server.database, load)).rejects.toThrow('Interrupted');
  await loadOnce(server.database, load);
  await loadOnce(server.database, load);
  expect(load).toHaveBeenCalledTimes(2);

  const { items } = await (await server.signIn('owner', LOGINS.owner)).call(vehicleRoutes.list);
  expect(items.map(({ fuelType }) => fuelType)).toEqual(['gasoline', 'electric']);
});
