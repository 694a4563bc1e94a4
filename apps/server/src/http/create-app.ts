import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
} from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';

import { registerAccountRoutes } from '../features/account/account-routes';
import { registerAuthRoutes } from '../features/auth/auth-routes';
import { authenticateCaller } from '../features/auth/authentication';
import { registerSessionRoutes } from '../features/awake-sessions/session-routes';
import { registerBlockRoutes } from '../features/circle/block-routes';
import { registerCircleRoutes } from '../features/circle/circle-routes';
import { registerLinkRoutes } from '../features/circle/link-routes';
import { registerContactRoutes } from '../features/contacts/contact-routes';
import { registerProblemReportRoutes } from '../features/problem-reports/problem-report-routes';
import { registerDeviceTokenRoutes } from '../features/push/device-token-routes';
import type { ServerContext } from '../server-context';
import { sendErrorResponse, sendRouteNotFound } from './error-responses';
import { registerHealthRoute } from './health-route';
import { registerOpenApi } from './openapi';
import { closeUnusedConnectionsOnStop } from './unused-connections';
import { compileValidator } from './validation';

/** Bounds the time to receive a request. It does not limit the wait for the response. */
const REQUEST_TIMEOUT_MS = 30_000;

export async function createApp(context: ServerContext): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = Fastify({
    loggerInstance,
    // A request log would hold IP addresses, the user ids in URLs and the time of each session.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: context.trustedProxies,
    bodyLimit: context.limits.maxRequestBodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    exposeHeadRoutes: false,
    // Fastify's own 503 body is not in the protocol's error format.
    return503OnClosing: false,
    // Hooks do not run for a URL that the router rejects.
    frameworkErrors: (error, request, reply) =>
      sendErrorResponse(error, request, setCommonHeaders(reply)),
  });
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendErrorResponse);
  app.setNotFoundHandler(sendRouteNotFound);
  app.removeContentTypeParser('text/plain');
  app.addHook('onSend', (_request, reply, _payload, done) => {
    setCommonHeaders(reply);
    done();
  });
  closeUnusedConnectionsOnStop(app);
  requireAuthentication(app, context);
  await registerOpenApi(app);
  registerRoutes(app, context);
  return app;
}

function setCommonHeaders(reply: FastifyReply): FastifyReply {
  if (!reply.server.server.listening) {
    // A connection that becomes idle after `close` would delay it by the keep-alive timeout.
    reply.header('connection', 'close');
  }
  return reply.header('cache-control', 'no-store');
}

function requireAuthentication(app: FastifyInstance, context: ServerContext): void {
  app.decorateRequest('caller');
  // `preParsing` precedes reading the body but follows the `onRequest` hooks of later plugins.
  app.addHook('preParsing', async (request) => {
    if (!request.is404 && !request.routeOptions.config.authentication) {
      request.caller = await authenticateCaller(context, request.headers.authorization);
    }
  });
}

function registerRoutes(app: FastifyInstance, context: ServerContext): void {
  registerHealthRoute(app, context);
  registerAuthRoutes(app, context);
  registerContactRoutes(app, context);
  registerCircleRoutes(app, context);
  registerLinkRoutes(app, context);
  registerBlockRoutes(app, context);
  registerSessionRoutes(app, context);
  registerAccountRoutes(app, context);
  registerDeviceTokenRoutes(app, context);
  registerProblemReportRoutes(app, context);
}
