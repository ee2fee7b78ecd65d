import {lazy, type ComponentType} from 'react';
import {loadGraphics} from '../services/device/graphics';

/** A screen that draws with Skia, kept off the start-up path. */
export const canvasScreen = <Props>(
  load: () => Promise<ComponentType<Props>>,
) =>
  lazy(async () => {
    await loadGraphics();
    return {default: await load()};
  });
