import { aboutRoutes } from '@chageun/domain/contracts/about';
import { accountRoutes } from '@chageun/domain/contracts/account';
import { authRoutes } from '@chageun/domain/contracts/auth';
import { refuse, type MemoryApi } from './api.ts';

export function serve(api: MemoryApi): void {
  api.on(aboutRoutes.contact, () => ({ email: 'help@example.com' }));
  api.on(authRoutes.setIdentifier, ({ body: { identifier, code } }, caller) => {
    if (api.table('codes').get(identifier.value) !== code) refuse('code_wrong');
    return Object.assign(caller, { [identifier.kind]: identifier.value });
  });
  api.on(accountRoutes.remove, (_, caller) => {
    api.table('users').delete(caller.id);
  });
}
