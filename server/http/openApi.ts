import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Api } from '@/server/context';
import { errorReplySchema } from '@/types/api';

const DOWNLOAD = { 200: z.unknown().describe('The image or file itself, not JSON') };
const NO_CONTENT = { 204: z.undefined().describe('Done') };

/** Adds what routes leave unsaid: their errors, and replies that are not JSON. */
const describeRoute: typeof jsonSchemaTransform = (input) => {
  const { schema, route } = input;
  const success = schema?.response ?? (route.method === 'GET' ? DOWNLOAD : NO_CONTENT);
  const response = { ...success, default: errorReplySchema.describe('An error') };
  return jsonSchemaTransform({ ...input, schema: { ...schema, response } });
};

/** Describes every route registered after it, from the schemas that validate them. */
export async function publishOpenApi(app: Api): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Outdoor GPS', version: '1', description: 'Times are ISO 8601.' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearer: [] }, {}],
    },
    transform: describeRoute,
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}
