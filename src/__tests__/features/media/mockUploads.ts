import {act} from '@testing-library/react-native';
import {renderResponses} from '../../support/formControls';

/** Replaces XMLHttpRequest. Returns the list of started uploads, which the test then completes. */
export function mockUploads() {
  class FakeUploadRequest {
    readonly headers: Record<string, string> = {};
    readonly upload: {onprogress?: (event: object) => void} = {};
    isAborted = false;
    status = 0;
    responseText = '';
    onload?: () => void;
    onabort?: () => void;

    open() {}

    setRequestHeader(name: string, value: string) {
      this.headers[name] = value;
    }

    send() {
      uploads.push(this);
    }

    abort() {
      this.isAborted = true;
      this.onabort?.();
    }

    async reportProgress(percent: number) {
      await act(async () =>
        this.upload.onprogress?.({loaded: percent, total: 100}),
      );
    }

    async respond(status = 201, body: object = {mediaId: 'media-1'}) {
      this.status = status;
      this.responseText = JSON.stringify(body);
      this.onload?.();
      await renderResponses();
    }
  }

  const uploads: FakeUploadRequest[] = [];
  Object.assign(globalThis, {XMLHttpRequest: FakeUploadRequest});
  return uploads;
}
