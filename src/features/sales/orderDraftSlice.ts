import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

/** The order form's values, as typed. `id` is the id that the order will be posted with. */
export type OrderDraft = {id: string};

interface OrderDraftState {
  draftsByUserId: Record<string, OrderDraft | undefined>;
}

/** The order that each user is typing on this phone. It survives leaving the screen and killing the app. */
export const orderDraftSlice = createSlice({
  name: 'orderDraft',
  initialState: (): OrderDraftState => ({draftsByUserId: {}}),
  reducers: {
    setOrderDraft(
      state,
      {payload}: PayloadAction<{userId: string; draft: OrderDraft | undefined}>,
    ) {
      state.draftsByUserId[payload.userId] = payload.draft;
    },
  },
  selectors: {
    selectOrderDraft: (state, userId: string) => state.draftsByUserId[userId],
  },
});

export const {setOrderDraft} = orderDraftSlice.actions;
export const {selectOrderDraft} = orderDraftSlice.selectors;
