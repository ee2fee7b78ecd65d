/** Resolves once Skia may be imported. Phones have it linked in. */
export const loadGraphics = async () => {};
