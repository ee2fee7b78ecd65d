import helmet from '@fastify/helmet';
import type {FastifyInstance} from 'fastify';

const self = "'self'";

/** Nothing loads from, or is sent to, any other origin, and no inline script runs. */
const contentPolicy = {
  defaultSrc: ["'none'"],
  // Skia, SQLite and the HEIC decoder are WebAssembly.
  scriptSrc: [self, "'wasm-unsafe-eval'"],
  workerSrc: [self],
  // react-native-web writes its styles into the page.
  styleSrc: [self, "'unsafe-inline'"],
  imgSrc: [self, 'blob:', 'data:'],
  mediaSrc: [self, 'blob:'],
  connectSrc: [self, 'blob:', 'data:'],
  fontSrc: [self],
  manifestSrc: [self],
  baseUri: ["'none'"],
  formAction: [self],
  frameAncestors: ["'none'"],
};

export async function addSecurityHeaders(app: FastifyInstance) {
  await app.register(helmet, {
    contentSecurityPolicy: {useDefaults: false, directives: contentPolicy},
    strictTransportSecurity: {includeSubDomains: false},
    xFrameOptions: {action: 'deny'},
  });
  // Records and photos belong in the app's own storage, which signing out wipes.
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
}
