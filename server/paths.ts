import path from 'node:path';

// This module runs from server/ in a checkout and from dist/server/ once bundled.
const parent = path.dirname(__dirname);
export const distDir = __filename.endsWith('.ts')
  ? path.join(parent, 'dist')
  : parent;
