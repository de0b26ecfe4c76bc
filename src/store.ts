import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
} from '@reduxjs/toolkit';
import {persistReducer} from 'redux-persist';
import {baseApi} from '@core/api/baseApi';
import {createPersistedApiReducer} from '@core/api/offlineCache';
import {connectivitySlice} from '@core/connectivity/connectivitySlice';
import type {AppDependencies} from '@core/dependencies';
import {sessionEnded, sessionSlice} from '@core/session';
import type {KeyValueStorage} from '@core/storage/KeyValueStorage';
import {
  draftsSlice,
  promptDraftsSlice,
  sendQueueSlice,
} from '@features/conversations';
import {uploadProgressSlice, voiceDraftsSlice} from '@features/media';
import {displaySettingsSlice} from '@features/settings';
import {visitSlice} from '@features/today';

function createRootReducer(storage: KeyValueStorage) {
  return combineReducers({
    api: createPersistedApiReducer(storage),
    connectivity: connectivitySlice.reducer,
    displaySettings: displaySettingsSlice.reducer,
    drafts: draftsSlice.reducer,
    promptDrafts: promptDraftsSlice.reducer,
    sendQueue: sendQueueSlice.reducer,
    session: sessionSlice.reducer,
    uploadProgress: uploadProgressSlice.reducer,
    visit: visitSlice.reducer,
    voiceDrafts: voiceDraftsSlice.reducer,
  });
}

export function createAppStore(dependencies: AppDependencies) {
  const {storage} = dependencies;
  const persistConfig = {
    key: 'root',
    version: 1,
    storage,
    blacklist: ['api', 'connectivity', 'uploadProgress'],
    // After a read timeout, redux-persist would overwrite the stored state with an empty one.
    timeout: 0,
  };

  const listener = createListenerMiddleware();
  listener.startListening({
    actionCreator: sessionEnded,
    effect: (_action, {dispatch}) => {
      dispatch(baseApi.util.resetApiState());
    },
  });

  return configureStore({
    reducer: persistReducer(persistConfig, createRootReducer(storage)),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: dependencies},
        // Both development checks traverse the whole API cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listener.middleware)
        .concat(baseApi.middleware),
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppStore = ReturnType<typeof createAppStore>;
