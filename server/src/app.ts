import type { Instant } from '@dairy/domain';
import cors from '@fastify/cors';
import fastify, { type FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { addAuthRoutes } from './accounts/authRoutes';
import { addBusinessRoutes } from './accounts/businessRoutes';
import { trackLastSyncs } from './accounts/lastSyncs';
import type { HashCost } from './accounts/secrets';
import { addTeamRoutes } from './accounts/teamRoutes';
import { createThrottle, type ThrottleLimits } from './accounts/throttle';
import type { DailyBackups } from './backups/daily';
import { handleBodies } from './http/bodies';
import { noSuchRoute, sendError } from './http/errors';
import { addHealthRoutes } from './http/health';
import { addOpenApi } from './http/openapi';
import { refuseOtherProtocol } from './http/protocol';
import { addWebBuild } from './http/web';
import { addListRoutes } from './reads/listRoutes';
import { addPayingRoutes } from './reads/paying';
import { addPullRoute } from './reads/pull';
import { addReportRoutes } from './reads/reportRoutes';
import { addRepricingRoute } from './reads/repricing';
import { addRestoreRoutes } from './restore/routes';
import type { Services } from './services';
import type { Database } from './storage/schema';
import { addWriteRoutes } from './writes/routes';

export interface AppOptions {
  now?: () => Instant;
  /** The folder of the web build, as an absolute path. */
  webRoot?: string;
  /** Log faults to standard error. Headers and bodies are never logged. */
  log?: boolean;
  /** The proxies whose X-Forwarded-For is believed, as addresses or ranges with commas between. */
  trustProxy?: string;
  hashCost?: HashCost;
  throttle?: Partial<ThrottleLimits>;
  /** Whether a user may create a business. By default, yes. */
  newBusinesses?: boolean;
  backups?: DailyBackups;
}

/** Few, since every poll carries them. Strict-Transport-Security belongs to the proxy that adds HTTPS. */
const SAFE_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'",
  'cross-origin-resource-policy': 'same-origin',
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'SAMEORIGIN',
};

/** The server over a database that is already open. Closing it leaves the database open. */
export async function buildApp(database: Database, options: AppOptions = {}): Promise<FastifyInstance> {
  const { now = Date.now, hashCost, newBusinesses = true, backups } = options;
  const app = fastify({
    logger: options.log && { level: 'warn', stream: process.stderr },
    trustProxy: options.trustProxy,
    // Long enough for the largest body on a slow link.
    requestTimeout: 300_000,
    frameworkErrors: sendError,
    // Requests on open connections are served to the end, rather than refused in another shape than ours.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();
  const services: Services = {
    database,
    now,
    hashCost,
    newBusinesses,
    backups,
    throttle: createThrottle(database, now, options.throttle),
    lastSyncs: trackLastSyncs(database, now, app.log),
  };

  app.decorateRequest('session').decorateRequest('caller');
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(noSuchRoute(), request, reply));
  app.addHook('onRequest', (_, reply, done) => {
    reply.headers(SAFE_HEADERS);
    done();
  });
  // `?from=&to=` leaves both out.
  app.addHook('preValidation', (request, _, done) => {
    request.query = Object.fromEntries(Object.entries(request.query as object).filter(([, value]) => value !== ''));
    done();
  });
  // Any origin may call: a token is the only credential, and a browser never sends one by itself.
  await app.register(cors, { methods: ['GET', 'HEAD', 'POST', 'PATCH', 'DELETE'], maxAge: 86_400 });
  app.addHook('onRequest', refuseOtherProtocol);
  await handleBodies(app);
  await addOpenApi(app);

  for (const add of [
    addHealthRoutes,
    addAuthRoutes,
    addBusinessRoutes,
    addTeamRoutes,
    addWriteRoutes,
    addListRoutes,
    addPayingRoutes,
    addReportRoutes,
    addRepricingRoute,
    addPullRoute,
    addRestoreRoutes,
  ]) {
    add(app, services);
  }
  await addWebBuild(app, options.webRoot);
  return app;
}
