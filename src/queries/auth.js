import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useServices } from '@services/ServicesProvider';
import { onboardingFinished, signedIn, signedOut } from '@store/authSlice';
import { getDeviceTimeZone } from '@utils/deviceLocale';

export function useSignIn() {
  return usePasswordAuthentication('/auth/login');
}

export function useSignUp() {
  return usePasswordAuthentication('/auth/signup');
}

function usePasswordAuthentication(path) {
  const { api } = useServices();
  const dispatch = useDispatch();
  return useMutation({
    mutationFn: credentials => api.post(path, credentials),
    onSuccess: ({ token, user }) => dispatch(signedIn({ token, user })),
  });
}

export function useRequestCode() {
  const { api } = useServices();
  const { i18n } = useTranslation();
  return useMutation({
    mutationFn: email =>
      api.post('/auth/magic/request', { email, language: i18n.language }),
  });
}

export function useVerifyCode({ isPasswordForgotten }) {
  const { api } = useServices();
  const dispatch = useDispatch();
  return useMutation({
    mutationFn: emailAndCode => api.post('/auth/magic/verify', emailAndCode),
    onSuccess({ token, user, passwordCleared }) {
      const passwordResetReason = getPasswordResetReason(
        isPasswordForgotten,
        passwordCleared,
      );
      dispatch(signedIn({ token, user, passwordResetReason }));
    },
  });
}

function getPasswordResetReason(isPasswordForgotten, isPasswordCleared) {
  if (isPasswordForgotten) {
    return 'forgotten';
  }
  return isPasswordCleared ? 'cleared' : null;
}

export function useFinishOnboarding() {
  const { api } = useServices();
  const { i18n } = useTranslation();
  const dispatch = useDispatch();

  async function createProfile(profile) {
    try {
      return await api.post('/me', {
        ...profile,
        timezone: getDeviceTimeZone(),
        language: i18n.language,
      });
    } catch (error) {
      // An earlier, unconfirmed attempt or another phone created the profile.
      if (error.code === 'already_onboarded') {
        return api.get('/me');
      }
      throw error;
    }
  }

  return useMutation({
    mutationFn: createProfile,
    onSuccess: me => dispatch(onboardingFinished(me)),
  });
}

export function useSignOut() {
  const { api } = useServices();
  const dispatch = useDispatch();

  return function signOut() {
    // Signing out must work offline. The server expires an idle token itself.
    api.post('/auth/logout').catch(() => {});
    dispatch(signedOut());
  };
}
