/**
 * The dev server runs beside Metro, so the host that served `bundleUrl` reaches it too: localhost
 * in the iOS simulator, 10.0.2.2 in the Android emulator, the computer's LAN address on a phone.
 */
export function getDevServerUrl(bundleUrl: string, port = '8080'): string {
  const host = /^https?:\/\/(\[[^\]]+\]|[^:/]+)/.exec(bundleUrl)?.[1] ?? 'localhost';
  return `http://${host}:${port}`;
}
