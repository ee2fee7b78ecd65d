import swagger, {type SwaggerTransform} from '@fastify/swagger';
import type {FastifyInstance} from 'fastify';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {version} from '../../package.json';
import {errorSchema} from '../../rules/contract';

const file = z.string().meta({format: 'binary'});
const asInput = (schema: z.ZodType) => ({
  schema: z.toJSONSchema(schema, {io: 'input', unrepresentable: 'any'}),
});

/** Adds what routes state outside their schemas: who may call them, errors and multipart bodies. */
const transform: SwaggerTransform = document => {
  const {access, upload} = document.route.config ?? {};
  const {body, response} = document.schema ?? {};
  const {schema, url} = jsonSchemaTransform({
    ...document,
    schema: {
      ...document.schema,
      response: {...(response as object), default: errorSchema},
    },
  });
  const content = upload && {
    'multipart/form-data': asInput(upload.extend({file})),
    ...(body instanceof z.ZodType && {'application/json': asInput(body)}),
  };
  const isPublic = access === 'public' || access === 'open';
  return {
    url,
    schema: {
      ...schema,
      ...(content && {body: {content}}),
      security: isPublic ? [] : [{accessToken: []}],
    },
  };
};

/** Serves an OpenAPI description of every route that is added after this. */
export async function describeRoutes(app: FastifyInstance) {
  await app.register(swagger, {
    transform,
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Palmistry Client Records', version},
      components: {
        securitySchemes: {accessToken: {type: 'http', scheme: 'bearer'}},
      },
    },
  });
  app.get(
    '/openapi.json',
    {
      config: {access: 'public'},
      schema: {
        summary: 'This description',
        response: {200: z.looseObject({openapi: z.string()})},
      },
    },
    () => app.swagger(),
  );
}
