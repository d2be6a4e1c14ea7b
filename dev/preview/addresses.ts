const METRO_PORT = process.env.RCT_METRO_PORT ?? '8081';

export const METRO_URL = `http://localhost:${METRO_PORT}`;
export const METRO_ARGUMENTS = [
  'node_modules/react-native/cli.js',
  'start',
  '--config',
  'dev/preview/metro.config.js',
  '--port',
  METRO_PORT,
];

export function getPreviewUrl(apiUrl: string): string {
  return `${METRO_URL}/preview/?api=${apiUrl}`;
}
