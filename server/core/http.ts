import compress from '@fastify/compress';
import helmet, { type FastifyHelmetOptions } from '@fastify/helmet';
import swagger from '@fastify/swagger';
import fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  LogController,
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

/** One line a request. Those that succeed are logged only at the `debug` level. */
class RequestLog extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(error: Error | null | undefined, request: FastifyRequest, reply: FastifyReply): void {
    const line = { req: request, status: reply.statusCode, ms: Math.round(reply.elapsedTime), err: error ?? undefined };
    reply.log[error || reply.statusCode >= 400 ? 'info' : 'debug'](line, 'Request');
  }
}

export async function createHttpServer({ log, settings }: Context): Promise<Api> {
  const loggerInstance: FastifyBaseLogger = log;
  const app = fastify({
    loggerInstance,
    logController: new RequestLog(),
    trustProxy: settings.TRUST_PROXY,
    return503OnClosing: false,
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
  acceptEmptyBodies(app);
  hangUpWhenClosing(app);

  await app.register(helmet, securityHeaders(settings.PUBLIC_URL));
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

// Scripts name a content type on every request, and Fastify would refuse their DELETE as broken JSON.
function acceptEmptyBodies(app: Api): void {
  app.addHook('onRequest', ({ headers }, _reply, done) => {
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) delete headers['content-type'];
    done();
  });
}

// Closing ends only the connections that are idle at that moment. The rest would be kept alive for a minute.
function hangUpWhenClosing(app: Api): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onResponse', (_request, _reply, done) => {
    if (isClosing) setImmediate(() => app.server.closeIdleConnections());
    done();
  });
}

function securityHeaders(publicUrl: string): FastifyHelmetOptions {
  return {
    contentSecurityPolicy: {
      directives: {
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        // The in-app browser frames schools' own sites.
        frameSrc: ['https:', 'http:'],
        // It would break the app over plain http on a local network.
        upgradeInsecureRequests: null,
      },
    },
    strictTransportSecurity: publicUrl.startsWith('https:') && { includeSubDomains: false },
    // Google's sign-in window reports to its opener.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  };
}
