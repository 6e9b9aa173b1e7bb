import { create as createHttpClient } from 'axios';
import { z } from 'zod/v3';

import { getSetting } from '../../../shared/stores/settingsStore';

const replySchema = z.object({ text: z.string().trim().min(1) });

const httpClient = createHttpClient({ headers: { Accept: 'application/json' } });

/**
 * Posts `body` and the `installId` to `path` of `proxyUrl`, until `signal` aborts. Resolves to
 * `{ text }`, or to `{ errorCode }`: the proxy's own code, or "request_failed".
 */
export async function fetchReply({ proxyUrl, path, body, signal }) {
  try {
    const response = await httpClient.post(
      path,
      { installId: getSetting('installId'), ...body },
      { baseURL: proxyUrl, signal },
    );
    // A captive portal answers 200 with HTML, which must not be charged as a reply.
    return replySchema.parse(response.data);
  } catch (error) {
    return { errorCode: error.response?.data?.error?.code || 'request_failed' };
  }
}
