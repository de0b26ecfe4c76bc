import {createUploadFetch} from '@core/api/createUploadFetch';
import {generatedApi, type UploadedMedia} from '@core/api/generatedApi';
import type {StoredFile} from '@core/fileSystem/AppFileSystem';
import type {AppThunk} from '@shared/types';
import {uploadProgressed, uploadSettled} from './uploadProgressSlice';

interface UploadArgs {
  form: FormData;
  onProgress: (ratio: number) => void;
}

const uploadApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    uploadForm: build.mutation<UploadedMedia, UploadArgs>({
      query: ({form, onProgress}) => ({
        url: '/api/v1/media',
        method: 'POST',
        // `fetchFn` sends the form and applies its own timeout.
        fetchFn: createUploadFetch(form, onProgress),
        timeout: Infinity,
      }),
    }),
  }),
});

/** Resolves with the upload's `mediaId`. Rejects with the error of the failed request. */
export function uploadStoredFile(file: StoredFile): AppThunk<Promise<string>> {
  return async (dispatch, _getState, {fileSystem}) => {
    const {fileName} = file;
    const form = new FormData();
    fileSystem.appendToForm(form, 'file', file);
    const onProgress = (ratio: number) =>
      dispatch(uploadProgressed({fileName, percent: Math.floor(ratio * 100)}));

    onProgress(0);
    try {
      const {mediaId} = await dispatch(
        uploadApi.endpoints.uploadForm.initiate(
          {form, onProgress},
          {track: false, fixedCacheKey: fileName},
        ),
      ).unwrap();
      return mediaId;
    } finally {
      dispatch(uploadSettled({fileName}));
    }
  };
}

export function abortUpload({fileName}: StoredFile): AppThunk {
  return dispatch => {
    dispatch(
      uploadApi.util.getRunningMutationThunk('uploadForm', fileName),
    )?.abort();
  };
}
