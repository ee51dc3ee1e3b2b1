import { normalizeNickname, TEXT_LIMITS } from '@lamplike/rules';
import { useTranslation } from 'react-i18next';
import { InterestsField, TextField } from '@components/common';

/** The fields of `profileSchema`. */
export function ProfileFields({ control }) {
  const { t } = useTranslation('auth');
  return (
    <>
      <TextField
        control={control}
        name="nickname"
        label={t('onboarding.nickname')}
        icon="account-outline"
        limits={TEXT_LIMITS.nickname}
        normalizeText={normalizeNickname}
        autoCorrect={false}
        enterKeyHint="done"
      />
      <InterestsField
        control={control}
        name="interests"
        label={t('onboarding.interests')}
      />
    </>
  );
}
