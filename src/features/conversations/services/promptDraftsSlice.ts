import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {userDataCleared} from '@core/session';
import type {Drafts} from './draftsSlice';

export type TextPrompt = 'note' | 'instruction';

/** Separate from the composer's drafts, because this text must never be sent to the client. */
const initialState: Record<TextPrompt, Drafts> = {note: {}, instruction: {}};

export const promptDraftsSlice = createSlice({
  name: 'promptDrafts',
  initialState,
  reducers: {
    promptDraftChanged(
      drafts,
      action: PayloadAction<{
        prompt: TextPrompt;
        conversationId: string;
        text: string;
      }>,
    ) {
      const {prompt, conversationId, text} = action.payload;
      if (text === '') {
        delete drafts[prompt][conversationId];
      } else {
        drafts[prompt][conversationId] = text;
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(userDataCleared, () => initialState);
  },
  selectors: {
    selectPromptDraft: (drafts, prompt: TextPrompt, conversationId: string) =>
      drafts[prompt][conversationId] ?? '',
  },
});

export const {promptDraftChanged} = promptDraftsSlice.actions;
export const {selectPromptDraft} = promptDraftsSlice.selectors;
