import type {onRequestHookHandler} from 'fastify';
import helmet from 'helmet';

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

// Fastify's plugin for helmet would build this anew for each request.
const secure = helmet({
  contentSecurityPolicy: {useDefaults: false, directives: contentPolicy},
  strictTransportSecurity: {includeSubDomains: false},
  xFrameOptions: {action: 'deny'},
});

export const addSecurityHeaders: onRequestHookHandler = (
  request,
  reply,
  done,
) => {
  // Records and photos belong in the app's own storage, which signing out wipes.
  reply.header('cache-control', 'no-store');
  secure(request.raw, reply.raw, () => done());
};
