import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

/** Sends the headers and the first bytes of an upload, and leaves the request open. */
export function startUpload(server, user, { purpose = 'ad', headers = {} } = {}) {
  const upload = request(`${server.url}/media?purpose=${purpose}`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${user.accessToken}`,
      'Content-Type': 'multipart/form-data; boundary=boundary',
      ...headers,
    },
  });
  // Destroying an unfinished request emits an error.
  upload.on('error', () => {});
  upload.write('--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
  upload.write(Buffer.alloc(1024));
  return upload;
}

/** Resolves to `{status, code, message}` of the error response to `clientRequest`. */
export async function readErrorResponse(clientRequest) {
  const [response] = await once(clientRequest, 'response');
  return { status: response.statusCode, ...(await json(response)).error };
}
