import { errorBodySchema } from '@chageun/domain/contracts/errors';
import type { Route } from '@chageun/domain/contracts/route';
import { z } from 'zod';

const PHOTO_UPLOAD = {
  'multipart/form-data': {
    schema: {
      type: 'object',
      required: ['image'],
      properties: { image: { type: 'string', contentMediaType: 'image/*' } },
    },
  },
};

export function describeApi(routes: Route[]): Record<string, unknown> {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operationOf(route) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Chageun', version: '1' },
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: {
        Error: { description: 'A refusal or a failure', content: json(errorBodySchema, 'output') },
      },
    },
  };
}

function operationOf(route: Route): object {
  const content = route.upload ? PHOTO_UPLOAD : route.body && json(route.body, 'input');
  return {
    summary: route.summary,
    tags: route.path.split('/').slice(1, 2),
    security: route.access === 'public' ? [] : route.access.map((role) => ({ session: [role] })),
    parameters: [...parametersOf(route.params, 'path'), ...parametersOf(route.query, 'query')],
    requestBody: content && { required: true, content },
    responses: { ...successOf(route), default: { $ref: '#/components/responses/Error' } },
  };
}

function successOf({ method, response }: Route): object {
  if (response) {
    return { [method === 'POST' ? 201 : 200]: { description: 'Success', content: json(response, 'output') } };
  }
  return method === 'GET' ? { 200: { description: 'The file' } } : { 204: { description: 'Success' } };
}

function parametersOf(schema: z.ZodType | undefined, place: 'path' | 'query'): object[] {
  if (!schema) return [];
  const { properties = {}, required = [] } = jsonSchemaOf(schema, 'input');
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

function json(schema: z.ZodType, io: 'input' | 'output'): object {
  return { 'application/json': { schema: jsonSchemaOf(schema, io) } };
}

function jsonSchemaOf(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.JSONSchema {
  return { ...z.toJSONSchema(schema, { io, unrepresentable: 'any' }), $schema: undefined };
}
