const HTTP_URL_PATTERN = /^https?:\/\/[^\s/?#][^\s?#]*$/;

/** Returns the server address without a trailing slash. */
export function parseApiUrl(setting: string | undefined): string {
  const apiUrl = setting?.trim().replace(/\/+$/, '') ?? '';
  if (!HTTP_URL_PATTERN.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an http(s) URL, received ${JSON.stringify(setting)}. ` +
        'Set it in .env (see .env.example) and rebuild the app.'
    );
  }
  return apiUrl;
}
