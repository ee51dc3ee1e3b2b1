import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useServices } from '@services/ServicesProvider';
import { useErrorToast } from './useErrorToast';

/** Returns a function that opens the `terms`, `privacy` or `contact` page. */
export function useOpenLegalPage() {
  const { api } = useServices();
  const { i18n } = useTranslation();
  const showErrorToast = useErrorToast();

  return function openLegalPage(pageName) {
    const url = api.getUrl(`/${pageName}`, { lang: i18n.language });
    Linking.openURL(url).catch(showErrorToast);
  };
}
