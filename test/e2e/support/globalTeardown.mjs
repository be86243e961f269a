export default async function stopServer() {
  await globalThis.previewServer?.stopServer();
}
