import { removeDuplicates, SUBJECTS } from '@lamplike/rules';
import { useImperativeHandle, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet, FieldError, FieldLabel, Pill } from '@components/common';
import { SUBJECT_ICONS } from '@constants/subjectIcons';
import { useMe } from '@queries/me';

const SHORTCUT_COUNT = 3;

/** Shows the member's interests first. A sheet holds every subject. */
export function SubjectField({ control }) {
  const { t } = useTranslation('ask');
  const { interests } = useMe();
  const { field, fieldState } = useController({ control, name: 'subject' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet() {
    setIsSheetVisible(true);
  }

  // The form focuses its first invalid field, which may be behind the keyboard.
  useImperativeHandle(field.ref, () => ({ focus: openSheet }));

  function renderPill(subject, icon) {
    return (
      <Pill
        key={subject}
        label={t(`subjects:${subject}`)}
        icon={icon}
        isSelected={subject === field.value}
        onPress={() => {
          field.onChange(subject);
          setIsSheetVisible(false);
        }}
      />
    );
  }

  return (
    <View className="gap-0.5">
      <FieldLabel label={t('subject.label')} />
      <View
        role="group"
        aria-label={t('subject.label')}
        className="flex-row flex-wrap gap-x-2"
      >
        {getShortcuts(interests, field.value).map(subject =>
          renderPill(subject),
        )}
        <Pill
          label={t('subject.more')}
          aria-label={t('subject.moreLabel')}
          onPress={openSheet}
        />
      </View>
      <FieldError error={fieldState.error && { message: 'choice_required' }} />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('subject.choose')}
        onDismiss={() => setIsSheetVisible(false)}
      >
        <View className="flex-row flex-wrap gap-x-2 px-4 pb-2">
          {SUBJECTS.map(subject => renderPill(subject, SUBJECT_ICONS[subject]))}
        </View>
      </BottomSheet>
    </View>
  );
}

/** A selected subject that is not a shortcut replaces the last one. */
function getShortcuts(interests, selectedSubject) {
  const shortcuts = removeDuplicates([...interests, ...SUBJECTS]).slice(
    0,
    SHORTCUT_COUNT,
  );
  if (!selectedSubject || shortcuts.includes(selectedSubject)) {
    return shortcuts;
  }
  return [...shortcuts.slice(0, -1), selectedSubject];
}
