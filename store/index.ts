import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { punchQueueSlice } from './slices/punch-queue';
import { sessionSlice } from './slices/session';

export const rootReducer = combineSlices(sessionSlice, punchQueueSlice);

export const store = configureStore({ reducer: rootReducer });

export type StoreState = ReturnType<typeof store.getState>;

export const useStoreState = useSelector.withTypes<StoreState>();
