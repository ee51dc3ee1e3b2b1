import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the report form for a post or a member. */
export function useReportContent() {
  const navigation = useNavigation();
  return function reportContent({ targetType, targetId }) {
    navigation.navigate('Report', { targetType, targetId });
  };
}
