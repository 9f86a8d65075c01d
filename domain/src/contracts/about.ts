import { z } from 'zod';
import { route } from './route.ts';

/** What a server says about itself. */
export const aboutRoutes = {
  health: route({
    summary: 'Answer 200 while the database can be reached, and 503 otherwise',
    method: 'GET',
    path: '/health',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  }),
  contact: route({
    summary: "Get the operator's contact address",
    method: 'GET',
    path: '/contact',
    access: 'public',
    response: z.object({ email: z.string() }),
  }),
  openApi: route({
    summary: 'Describe this API in OpenAPI 3.1',
    method: 'GET',
    path: '/openapi.json',
    access: 'public',
    response: z.record(z.string(), z.unknown()),
  }),
};
