import Fastify from 'fastify';
import type {z} from 'zod';
import {limits} from '../rules/limits';
import type {Config} from './config';
import {authRoutes} from './features/auth/routes';
import {erasureRoutes} from './features/erasure/routes';
import {fileRoutes} from './features/files/routes';
import {intakePageRoutes} from './features/intake/pageRoutes';
import {intakeRoutes} from './features/intake/routes';
import {poolRoutes} from './features/pool/routes';
import {faceRoutes} from './features/records/faceRoutes';
import {profileRoutes} from './features/records/profileRoutes';
import {recordRoutes} from './features/records/routes';
import {siteRoutes} from './features/site/routes';
import {speechRoutes} from './features/speech/routes';
import {syncRoutes} from './features/sync/routes';
import {startHousekeeping} from './housekeeping';
import {answerError, parseOrRefuse} from './http/errors';
import {guard} from './http/guard';
import {addSecurityHeaders} from './http/headers';
import {describeRoutes} from './http/openapi';
import {acceptUploads} from './http/upload';
import {minute} from './rates';
import {notFound} from './refusal';
import {openServices, type Surroundings} from './services';

const features = [
  authRoutes,
  profileRoutes,
  recordRoutes,
  faceRoutes,
  fileRoutes,
  syncRoutes,
  intakeRoutes,
  intakePageRoutes,
  poolRoutes,
  speechRoutes,
  erasureRoutes,
  siteRoutes,
];

/** The whole server, not yet listening. Closing it closes its storage. */
export async function buildApp(
  config: Config,
  surroundings: Surroundings = {},
) {
  const services = await openServices(config, surroundings);
  const app = Fastify({
    bodyLimit: limits.jsonBodyBytes,
    trustProxy: config.trustProxy,
    // Time for the largest photo on a slow mobile connection.
    requestTimeout: 10 * minute,
    frameworkErrors: answerError,
    return503OnClosing: false,
  });
  app.decorate('services', services);
  app.decorate('publicUrl', () => config.publicUrl ?? app.listeningOrigin);
  app.decorateRequest('accountId', '');

  app.setValidatorCompiler<z.ZodType>(({schema}) => data => ({
    value: parseOrRefuse(schema, data),
  }));
  // Parsing drops whatever the schema does not name.
  app.setSerializerCompiler<z.ZodType>(
    ({schema}) =>
      data =>
        JSON.stringify(schema.parse(data)),
  );
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw notFound();
  });

  app.addHook('onRequest', addSecurityHeaders);
  await acceptUploads(app);
  await describeRoutes(app);
  app.addHook('onRequest', guard);
  for (const routes of features) {
    app.register(routes);
  }

  let stopHousekeeping = () => {};
  app.addHook('onReady', async () => {
    stopHousekeeping = startHousekeeping(services);
  });
  app.addHook('onClose', async () => {
    stopHousekeeping();
    await services.close();
  });
  return app;
}
