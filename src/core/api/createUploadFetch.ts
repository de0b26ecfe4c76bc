import {REQUEST_TIMEOUT_MS} from './api.config';

/** The last bytes may still be in the socket's buffer, and the server then stores the file. */
const RESPONSE_TIMEOUT_MS = 60_000;

/**
 * Returns a `fetchFn` that sends `form` with XMLHttpRequest, because `fetch` reports no upload
 * progress. Its timeout restarts on each progress event, so only a stalled upload fails.
 */
export function createUploadFetch(
  form: FormData,
  onProgress: (ratio: number) => void,
): (input: RequestInfo) => Promise<Response> {
  return input =>
    new Promise((resolve, reject) => {
      const {method, url, headers, signal} = new Request(input);
      if (signal?.aborted) {
        reject(new Error('upload was aborted before it started'));
        return;
      }
      const xhr = new XMLHttpRequest();
      const abortUpload = () => xhr.abort();
      let timer = setTimeout(abortUpload, REQUEST_TIMEOUT_MS);

      function rejectUpload(reason: string) {
        clearTimeout(timer);
        reject(new Error(reason));
      }

      xhr.upload.onprogress = ({loaded, total}) => {
        clearTimeout(timer);
        timer = setTimeout(
          abortUpload,
          loaded < total ? REQUEST_TIMEOUT_MS : RESPONSE_TIMEOUT_MS,
        );
        onProgress(loaded / total);
      };
      xhr.onload = () => {
        clearTimeout(timer);
        resolve(new Response(xhr.responseText, {status: xhr.status}));
      };
      xhr.onerror = () => rejectUpload('upload failed with a network error');
      xhr.onabort = () => rejectUpload('upload timed out or was aborted');
      signal?.addEventListener('abort', abortUpload);

      xhr.open(method, url);
      headers.forEach((value: string, name: string) =>
        xhr.setRequestHeader(name, value),
      );
      xhr.send(form);
    });
}
