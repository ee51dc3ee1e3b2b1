import {
  COUNT_LIMITS,
  normalizeBody,
  normalizeLine,
  TEXT_LIMITS,
} from '@lamplike/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextField } from '@components/common';
import { PhotosField } from '@components/photo/PhotosField';
import { SubjectField } from './SubjectField';
import { TopicsField } from './TopicsField';

/** The fields of a question's draft. `titleFooter` renders under the title. */
export function QuestionFields({ draft, titleFooter }) {
  const { t } = useTranslation('ask');
  const { form } = draft;

  return (
    <>
      <View className="gap-2">
        <TextField
          control={form.control}
          name="title"
          label={t('title.label')}
          placeholder={t('title.placeholder')}
          limits={TEXT_LIMITS.questionTitle}
          normalizeText={normalizeLine}
          multiline
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('body')}
        />
        {titleFooter}
      </View>
      <TextField
        control={form.control}
        name="body"
        label={t('body.label')}
        placeholder={t('body.placeholder')}
        limits={TEXT_LIMITS.questionBody}
        normalizeText={normalizeBody}
        variant="paragraph"
        multiline
      />
      <SubjectField control={form.control} />
      <TopicsField form={form} />
      <PhotosField draft={draft} maxCount={COUNT_LIMITS.questionPhotos} />
    </>
  );
}
