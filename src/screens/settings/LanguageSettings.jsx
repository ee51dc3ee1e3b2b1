import { LANGUAGES } from '@lamplike/rules';
import { useTranslation } from 'react-i18next';
import { Icon, Row, RowGroup } from '@components/common';
import { useMutateWithRetry } from '@hooks/useMutateWithRetry';
import { useMe, useUpdateMe } from '@queries/me';

export function LanguageSettings() {
  const { t } = useTranslation('settings');
  const me = useMe();
  const update = useUpdateMe();
  const updateMe = useMutateWithRetry(update);
  const { language: selectedLanguage } = update.isPending
    ? update.variables
    : me;

  return (
    <RowGroup title={t('language.title')}>
      {LANGUAGES.map(language => (
        <Row
          key={language}
          role="radio"
          aria-checked={language === selectedLanguage}
          label={t('language.nativeName', { lng: language })}
          accessory={
            language === selectedLanguage ? (
              <Icon name="check" color="action" />
            ) : null
          }
          onPress={() => updateMe({ language })}
        />
      ))}
    </RowGroup>
  );
}
