import { z } from 'zod';
import { EVERY_ROLE } from './common.ts';
import { route } from './route.ts';

export const accountRoutes = {
  remove: route({
    summary: 'Delete the account with its records and photos',
    method: 'DELETE',
    path: '/account',
    access: EVERY_ROLE,
    query: z.object({
      /** Otherwise posts and comments stay as "deleted user". */
      erasePosts: z.stringbool().default(false),
    }),
  }),
};
