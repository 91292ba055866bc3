import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { sessionSlice } from './slices/session';

export const store = configureStore({ reducer: combineSlices(sessionSlice) });

export const useStoreState = useSelector.withTypes<ReturnType<typeof store.getState>>();
