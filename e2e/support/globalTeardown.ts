export default async function stopPreviewServers() {
  await globalThis.stopPreviewServers();
}
