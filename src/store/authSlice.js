import { createSlice } from '@reduxjs/toolkit';

const SIGNED_OUT_STATE = {
  isRestored: true,
  token: null,
  // The member as of sign-in, or null before onboarding. Screens read useMe().
  user: null,
  // 'forgotten' or 'cleared' while the new-password step is due.
  passwordResetReason: null,
  hasSessionExpired: false,
  isAccountDeleted: false,
};

export const authSlice = createSlice({
  name: 'auth',
  initialState: { ...SIGNED_OUT_STATE, isRestored: false },
  reducers: {
    sessionRestored: (_state, { payload }) => ({
      ...SIGNED_OUT_STATE,
      ...payload,
    }),
    signedIn: (_state, { payload }) => ({ ...SIGNED_OUT_STATE, ...payload }),
    passwordResetFinished(state) {
      state.passwordResetReason = null;
    },
    onboardingFinished(state, { payload }) {
      // The response can arrive after a sign-out.
      if (state.token) {
        state.user = payload;
      }
    },
    signedOut: () => SIGNED_OUT_STATE,
    sessionExpired: () => ({ ...SIGNED_OUT_STATE, hasSessionExpired: true }),
    accountDeleted: () => ({ ...SIGNED_OUT_STATE, isAccountDeleted: true }),
  },
  selectors: {
    selectAuth: state => state,
    selectMemberId: state => state.user?.id,
  },
});

export const {
  sessionRestored,
  signedIn,
  passwordResetFinished,
  onboardingFinished,
  signedOut,
  sessionExpired,
  accountDeleted,
} = authSlice.actions;

export const { selectAuth, selectMemberId } = authSlice.selectors;
