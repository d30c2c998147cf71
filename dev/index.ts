import '@expo/metro-runtime';
import { loadCanvasKit } from './browser/loadCanvasKit';
import { storeSwitchesFromUrl } from './browser/switches';

async function startApp(): Promise<void> {
  storeSwitchesFromUrl();
  // React Native Skia reads the global CanvasKit on import, so the app is imported afterwards.
  const canvasKit = await loadCanvasKit();
  const { createBrowserServices } = await import('./browser/createBrowserServices');
  const { registerApp } = await import('../src/root/registerApp');
  registerApp(createBrowserServices(canvasKit));
}

void startApp();
