import { require as requireWithTsx } from 'tsx/cjs/api';

export default async function startPreviewServers() {
  // Jest applies no `moduleNameMapper` to a global setup, and the servers import path aliases.
  const { providePreviewServers } = requireWithTsx('./previewServers.ts', __filename);
  globalThis.stopPreviewServers = await providePreviewServers();
}
