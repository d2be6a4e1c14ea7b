import {type Store, combineSlices, configureStore} from '@reduxjs/toolkit';
import {type Persistor, persistReducer, persistStore} from 'redux-persist';
import {createKeyValueStorage} from './src/database/keyValueStorage';
import {authSlice} from './src/features/auth/authSlice';
import type {Dependencies} from './src/features/dependencies';
import {localApi} from './src/features/localApi';
import {preferencesSlice} from './src/features/preferences/preferencesSlice';
import {Runtime} from './src/features/runtime';
import {orderDraftSlice} from './src/features/sales/orderDraftSlice';
import {serverApi} from './src/features/serverApi';
import {syncSlice} from './src/features/sync/syncSlice';

export function createStore(dependencies: Dependencies): {
  store: Store;
  persistor: Persistor;
  runtime: Runtime;
} {
  const runtime = new Runtime(dependencies, action => store.dispatch(action));
  // With a timeout, a slow start would replace the stored state by the initial one.
  const persistOptions = {
    storage: createKeyValueStorage(dependencies.sqlite),
    timeout: 0,
  };
  const store: Store = configureStore({
    reducer: combineSlices(authSlice, syncSlice, localApi, serverApi, {
      preferences: persistReducer(
        {key: 'preferences', ...persistOptions},
        preferencesSlice.reducer,
      ),
      orderDraft: persistReducer(
        {key: 'orderDraft', ...persistOptions},
        orderDraftSlice.reducer,
      ),
    }),
    middleware: getDefaultMiddleware =>
      // Endpoints pass file contents, and both development checks would walk every cached list on each action.
      getDefaultMiddleware({
        thunk: {extraArgument: runtime},
        serializableCheck: false,
        immutableCheck: false,
      }).concat(localApi.middleware, serverApi.middleware),
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({autoBatch: {type: 'tick'}}),
  });
  return {store, persistor: persistStore(store), runtime};
}
