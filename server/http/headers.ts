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

const strictTransportSecurity = {includeSubDomains: false};

// Fastify's plugin for helmet would build these anew for each request.
const forPages = helmet({
  contentSecurityPolicy: {useDefaults: false, directives: contentPolicy},
  strictTransportSecurity,
  xFrameOptions: {action: 'deny'},
});

/** A browser cannot open as a page what needs a bearer token, and a page's headers would outweigh most replies. */
const forSignedIn = [
  helmet.strictTransportSecurity(strictTransportSecurity),
  helmet.xContentTypeOptions(),
];

export const addSecurityHeaders: onRequestHookHandler = (
  request,
  reply,
  done,
) => {
  // Records and photos belong in the app's own storage, which signing out wipes.
  reply.header('cache-control', 'no-store');
  const isPage = request.is404 || request.routeOptions.config.access;
  for (const add of isPage ? [forPages] : forSignedIn) {
    add(request.raw, reply.raw, () => {});
  }
  done();
};
