import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

interface OrderDraftState {
  /** The order form's values as JSON, which the store need not copy or freeze on each keystroke. */
  jsonByUserId: Record<string, string | undefined>;
}

/** The order that each user is typing on this phone. It survives leaving the screen and killing the app. */
export const orderDraftSlice = createSlice({
  name: 'orderDraft',
  initialState: (): OrderDraftState => ({jsonByUserId: {}}),
  reducers: {
    setOrderDraft(
      state,
      {payload}: PayloadAction<{userId: string; json: string | undefined}>,
    ) {
      state.jsonByUserId[payload.userId] = payload.json;
    },
  },
  selectors: {
    selectOrderDraft: (state, userId: string) => state.jsonByUserId[userId],
  },
});

export const {setOrderDraft} = orderDraftSlice.actions;
export const {selectOrderDraft} = orderDraftSlice.selectors;
