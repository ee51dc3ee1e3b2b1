import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

/** Consumes the route's `suggestedTitle`, which fills the title only if it is empty. */
export function useSuggestedTitle({ form, isLoading }) {
  const navigation = useNavigation();
  const suggestedTitle = useRoute().params?.suggestedTitle;

  useEffect(() => {
    if (isLoading || !suggestedTitle) {
      return;
    }
    if (form.getValues('title') === '') {
      form.setValue('title', suggestedTitle);
      form.clearErrors('title');
    }
    navigation.setParams({ suggestedTitle: undefined });
  }, [form, isLoading, navigation, suggestedTitle]);
}
