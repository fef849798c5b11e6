import type { Phone } from './Phone';
import { API_URL } from './addresses';

import type { ErrorResponse } from '@/api/generated';

/** Answers the app's requests for `path` with an API error that the server cannot be made to send. */
export async function stubApiError(
  { page }: Phone,
  path: string,
  status: number,
  error: Omit<ErrorResponse, 'message'>
): Promise<void> {
  await page.route(API_URL + path, (route) =>
    route.fulfill({ status, json: { ...error, message: error.code } })
  );
}
