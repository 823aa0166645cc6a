import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import { type ZodTypeProvider, jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import type { Context } from './context';
import { replyToError } from './error-reply';

/** Fastify, with each route typed by its zod schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

const LARGEST_BODY_BYTES = 256 * 1024;

export async function createHttpServer({ log }: Context): Promise<Api> {
  const loggerInstance: FastifyBaseLogger = log;
  const app = fastify({
    loggerInstance,
    bodyLimit: LARGEST_BODY_BYTES,
    frameworkErrors: (error, request, reply) => void replyToError(error, request, reply),
  }).withTypeProvider<ZodTypeProvider>();

  // The issues stay whole, to be worded in the caller's language.
  app.setValidatorCompiler<ZodType>(({ schema }) => (input) => {
    const result = schema.safeParse(input, { reportInput: true });
    return result.success ? { value: result.data } : { error: result.error };
  });
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyToError);

  await app.register(compress, { globalDecompression: false });
  await app.register(swagger, {
    openapi: {
      info: { title: 'Kayoeru', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform: jsonSchemaTransform,
  });
  return app;
}
