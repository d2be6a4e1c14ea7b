import {type PayloadAction, createSlice} from '@reduxjs/toolkit';
import type {ErrorDescription} from '../../domain/errors';
import type {Session} from '../../domain/session';

export type AuthState =
  | {status: 'opening'}
  | {status: 'signedOut'}
  | {status: 'signedIn'; session: Session}
  | {status: 'failed'; error: ErrorDescription};

export const authSlice = createSlice({
  name: 'auth',
  initialState: (): AuthState => ({status: 'opening'}),
  reducers: {
    setAuthState: (_state, {payload}: PayloadAction<AuthState>) => payload,
  },
});

export const {setAuthState} = authSlice.actions;
