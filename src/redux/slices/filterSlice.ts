import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The community that Home and the tabs are narrowed to. Null selects all. */
const initialState: { communityId: string | null } = { communityId: null };

export const filterSlice = createSlice({
  name: 'filter',
  initialState,
  reducers: {
    communitySelected(state, { payload }: PayloadAction<string | null>) {
      state.communityId = payload;
    },
  },
});

export const { communitySelected } = filterSlice.actions;
