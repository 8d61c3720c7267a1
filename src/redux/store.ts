import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { filterSlice } from './slices/filterSlice';
import { replicaSlice } from './slices/replicaSlice';
import { syncStatusSlice } from './slices/syncStatusSlice';

const reducer = combineSlices(replicaSlice, syncStatusSlice, filterSlice);

export function createAppStore() {
  return configureStore({
    reducer,
    // Both checks walk the whole state on every action, which is too slow for a large cache.
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
export type AppState = ReturnType<typeof reducer>;
