import type { CanvasKit } from 'canvaskit-wasm';

/** Defined by canvaskit.js, which startDevServer.ts copies to dev/public. */
declare const CanvasKitInit: () => Promise<CanvasKit>;

export async function loadCanvasKit(): Promise<CanvasKit> {
  await new Promise((onload, onerror) => {
    const script = document.createElement('script');
    document.head.append(Object.assign(script, { src: '/canvaskit.js', onload, onerror }));
  });
  const canvasKit = await CanvasKitInit();
  Object.assign(globalThis, { CanvasKit: canvasKit });
  return canvasKit;
}
