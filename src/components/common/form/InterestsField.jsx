import { COUNT_LIMITS, SUBJECTS } from '@lamplike/rules';
import { clsx } from 'clsx';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { SUBJECT_ICONS } from '@constants/subjectIcons';
import { useIsNarrow } from '@hooks/useIsNarrow';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';

/** A react-hook-form field of subject tiles. Its value is an array of subjects. */
export function InterestsField({ control, name, label }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const interests = field.value;
  const isAtLimit = interests.length >= COUNT_LIMITS.interests;

  function toggleSubject(subject) {
    field.onChange(
      interests.includes(subject)
        ? interests.filter(interest => interest !== subject)
        : [...interests, subject],
    );
  }

  return (
    <View className="gap-2">
      <FieldLabel
        label={label}
        note={t('counter', {
          current: interests.length,
          max: COUNT_LIMITS.interests,
        })}
      />
      <View
        role="group"
        aria-label={label}
        className="flex-row flex-wrap gap-2"
      >
        {SUBJECTS.map(subject => (
          <SubjectTile
            key={subject}
            subject={subject}
            isSelected={interests.includes(subject)}
            isDisabled={isAtLimit && !interests.includes(subject)}
            onPress={() => toggleSubject(subject)}
          />
        ))}
      </View>
      <FieldError error={fieldState.error} />
    </View>
  );
}

function SubjectTile({ subject, isSelected, isDisabled, onPress }) {
  const { t } = useTranslation('subjects');
  const isNarrow = useIsNarrow();

  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={t(subject)}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'grow items-center justify-center gap-1 rounded-2xl border py-3 active:opacity-70',
        isNarrow ? 'min-w-[45%] px-2' : 'basis-[30%]',
        isSelected ? 'border-action bg-action-soft' : 'border-line bg-card',
        isDisabled && 'opacity-50',
      )}
    >
      <Icon
        name={SUBJECT_ICONS[subject]}
        size={26}
        color={isSelected ? 'action' : 'muted'}
      />
      <Text
        variant="caption"
        color={isSelected ? 'action' : 'ink'}
        className="text-center"
      >
        {t(subject)}
      </Text>
      {isSelected && (
        <View className="absolute right-1.5 top-1.5">
          <Icon name="check-circle" size={18} color="action" />
        </View>
      )}
    </Pressable>
  );
}
