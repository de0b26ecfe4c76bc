import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {userDataCleared} from '@core/session';
import type {StoredMedia} from './storedMedia';

/** Recordings that were stopped or interrupted instead of sent, by conversation id. */
const initialState: Record<string, StoredMedia> = {};

export const voiceDraftsSlice = createSlice({
  name: 'voiceDrafts',
  initialState,
  reducers: {
    voiceDraftSaved(
      drafts,
      action: PayloadAction<{conversationId: string; media: StoredMedia}>,
    ) {
      drafts[action.payload.conversationId] = action.payload.media;
    },
    voiceDraftRemoved(drafts, action: PayloadAction<{conversationId: string}>) {
      delete drafts[action.payload.conversationId];
    },
  },
  extraReducers: builder => {
    builder.addCase(userDataCleared, () => initialState);
  },
  selectors: {
    selectVoiceDrafts: drafts => drafts,
    selectVoiceDraft: (
      drafts,
      conversationId: string,
    ): StoredMedia | undefined => drafts[conversationId],
  },
});

export const {voiceDraftSaved, voiceDraftRemoved} = voiceDraftsSlice.actions;
export const {selectVoiceDrafts, selectVoiceDraft} = voiceDraftsSlice.selectors;
