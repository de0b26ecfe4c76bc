import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** The percentage of each running upload, by file name. Not persisted. */
const initialState: Partial<Record<string, number>> = {};

export const uploadProgressSlice = createSlice({
  name: 'uploadProgress',
  initialState,
  reducers: {
    uploadProgressed(
      state,
      action: PayloadAction<{fileName: string; percent: number}>,
    ) {
      state[action.payload.fileName] = action.payload.percent;
    },
    uploadSettled(state, action: PayloadAction<{fileName: string}>) {
      delete state[action.payload.fileName];
    },
  },
  selectors: {
    selectUploadPercent: (state, fileName: string) => state[fileName],
  },
});

export const {uploadProgressed, uploadSettled} = uploadProgressSlice.actions;
export const {selectUploadPercent} = uploadProgressSlice.selectors;
