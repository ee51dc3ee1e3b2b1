import {
  COUNT_LIMITS,
  normalizeBody,
  normalizeLead,
  normalizeMultiline,
  TEXT_LIMITS,
} from '@lamplike/rules';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextField } from '@components/common';
import { PhotosField } from '@components/photo/PhotosField';
import { AddPartPill } from './AddPartPill';
import { PairsField } from './PairsField';

const OPTIONAL_PARTS = ['analogyLead', 'analogyLimit', 'photos'];

/** The composer's fields. An optional part shows once it is added or has content. */
export function ReplyFields({ draft, mode }) {
  const { t } = useTranslation('composer');
  const { form } = draft;
  const { control } = form;
  const {
    fields: pairs,
    append,
    remove,
  } = useFieldArray({ control, name: 'pairs' });

  const [addedPart, setAddedPart] = useState(
    mode === 'answer' ? 'analogyLead' : null,
  );
  const [shownParts, setShownParts] = useState(() =>
    OPTIONAL_PARTS.filter(
      part => part === addedPart || form.getValues(part).length > 0,
    ),
  );

  function addPair() {
    append({ idea: '', familiar: '' });
  }

  function addPart(part) {
    setShownParts([...shownParts, part]);
    setAddedPart(part);
  }

  function renderAddPill(part) {
    return (
      !shownParts.includes(part) && (
        <AddPartPill label={t(`${part}.label`)} onPress={() => addPart(part)} />
      )
    );
  }

  return (
    <>
      {shownParts.includes('analogyLead') && (
        <TextField
          control={control}
          name="analogyLead"
          label={t('analogyLead.label')}
          note={t('optional')}
          placeholder={t('analogyLead.placeholder')}
          hint={t('analogyLead.hint')}
          limits={TEXT_LIMITS.analogyLead}
          normalizeText={normalizeLead}
          variant="lead"
          multiline
          autoFocus={addedPart === 'analogyLead'}
          autoCapitalize="none"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('body')}
        />
      )}
      <TextField
        control={control}
        name="body"
        label={t(`modes.${mode}.label`)}
        hint={t(`modes.${mode}.hint`)}
        limits={TEXT_LIMITS.replyBody}
        normalizeText={normalizeBody}
        variant="paragraph"
        multiline
        autoFocus={mode !== 'answer'}
      />
      {pairs.length > 0 && (
        <PairsField
          form={form}
          pairs={pairs}
          onAdd={addPair}
          onRemove={remove}
        />
      )}
      {shownParts.includes('analogyLimit') && (
        <TextField
          control={control}
          name="analogyLimit"
          label={t('analogyLimit.label')}
          note={t('optional')}
          hint={t('analogyLimit.hint')}
          limits={TEXT_LIMITS.analogyLimit}
          normalizeText={normalizeMultiline}
          multiline
          autoFocus={addedPart === 'analogyLimit'}
        />
      )}
      {shownParts.includes('photos') && (
        <PhotosField draft={draft} maxCount={COUNT_LIMITS.replyPhotos} />
      )}
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        {renderAddPill('analogyLead')}
        {pairs.length === 0 && (
          <AddPartPill label={t('thread:card.pairs')} onPress={addPair} />
        )}
        {renderAddPill('analogyLimit')}
        {renderAddPill('photos')}
      </View>
    </>
  );
}
