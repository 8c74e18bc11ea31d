import { register as registerTsx } from 'tsx/cjs/api';

export default async function startPreviewServers() {
  // Jest applies no `moduleNameMapper` to a global setup, and the servers import path aliases.
  const unregisterTsx = registerTsx();
  const { providePreviewServers } = require('./previewServers');
  unregisterTsx();

  globalThis.stopPreviewServers = await providePreviewServers();
}
