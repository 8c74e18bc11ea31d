import { providePreviewServers } from './previewServers';

export default async function startPreviewServers() {
  globalThis.stopPreviewServers = await providePreviewServers();
}
