export default function stopServer() {
  return globalThis.dairyServer.stop();
}
