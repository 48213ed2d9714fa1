import {combineReducers} from '@reduxjs/toolkit';

import type {KeyValueStorage} from '@/services';

import {api} from '../api';
import {connectivitySlice} from '../connectivity/connectivitySlice';
import {liveScoreSlice} from '../liveScore/liveScoreSlice';
import {permissionSlice} from '../notifications/permissionSlice';
import {retainOfflineEntries} from '../offline/retainOfflineEntries';
import {offlineQueueSlice} from '../offlineQueue/offlineQueueSlice';
import {preferencesSlice} from '../preferences/preferencesSlice';
import {sessionSlice} from '../session/sessionSlice';
import {persistCache, persistSlice} from './persistence';

export function createRootReducer(storage: KeyValueStorage) {
  return combineReducers({
    api: persistCache(retainOfflineEntries(api.reducer), storage),
    connectivity: connectivitySlice.reducer,
    liveScore: persistSlice(liveScoreSlice, storage),
    notificationPermission: permissionSlice.reducer,
    offlineQueue: offlineQueueSlice.reducer,
    preferences: persistSlice(preferencesSlice, storage),
    session: persistSlice(sessionSlice, storage, ['account']),
  });
}
