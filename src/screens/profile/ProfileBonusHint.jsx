import { LUMEN_REWARDS } from '@lamplike/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@components/common';

/** Names what the profile bonus still needs, and opens the next step. */
export function ProfileBonusHint({ me }) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const missingStep = getMissingStep(me);

  return (
    <RowGroup>
      <Row
        icon="gift-outline"
        label={t('bonus.label')}
        description={t(`bonus.${missingStep}`, {
          amount: LUMEN_REWARDS.profile_complete,
        })}
        onPress={() =>
          navigation.navigate(
            missingStep === 'title' ? 'TitleShop' : 'EditProfile',
          )
        }
      />
    </RowGroup>
  );
}

function getMissingStep({ interests, displayedTitleId }) {
  if (interests.length > 0) {
    return 'title';
  }
  return displayedTitleId ? 'interest' : 'interestAndTitle';
}
