import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {userDataCleared} from '@core/session';

/** Unsent text by conversation id. */
export type Drafts = Partial<Record<string, string>>;

/** The composer's drafts. */
const initialState: Drafts = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(
      drafts,
      action: PayloadAction<{conversationId: string; text: string}>,
    ) {
      const {conversationId, text} = action.payload;
      if (text === '') {
        delete drafts[conversationId];
      } else {
        drafts[conversationId] = text;
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(userDataCleared, () => initialState);
  },
  selectors: {
    selectDrafts: drafts => drafts,
    selectDraft: (drafts, conversationId: string) =>
      drafts[conversationId] ?? '',
  },
});

export const {draftChanged} = draftsSlice.actions;
export const {selectDrafts, selectDraft} = draftsSlice.selectors;
