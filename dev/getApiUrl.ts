const DEVELOPMENT_API_PORT = 8000;

/** The development API runs on the computer that serves the bundle. */
export function getApiUrl(bundlerHostname: string): string {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${bundlerHostname}:${DEVELOPMENT_API_PORT}`;
}
