export { RootLayout as default } from '../src/root/RootLayout';

export const unstable_settings = { anchor: '(tabs)' };
