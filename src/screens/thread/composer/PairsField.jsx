import {
  COUNT_LIMITS,
  countCodePoints,
  normalizeLine,
  TEXT_LIMITS,
} from '@lamplike/rules';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  FieldLabel,
  Icon,
  IconButton,
  Text,
  TextField,
} from '@components/common';
import { AddPartPill } from './AddPartPill';

// A counter under each of 16 short fields would bury them.
const COUNTER_MIN_LENGTH = 40;

export function PairsField({ form, pairs, onAdd, onRemove }) {
  const { t } = useTranslation('composer');

  return (
    <View className="gap-1.5">
      <FieldLabel
        label={t('thread:card.pairs')}
        note={t('common:counter', {
          current: pairs.length,
          max: COUNT_LIMITS.pairs,
        })}
      />
      {pairs.map((pair, index) => (
        <View key={pair.id} className="flex-row items-start">
          <PairSideField
            control={form.control}
            index={index}
            side="idea"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus(`pairs.${index}.familiar`)}
          />
          <View className="h-[50px] justify-center px-1">
            <Icon name="arrow-left-right" size={16} color="muted" />
          </View>
          <PairSideField
            control={form.control}
            index={index}
            side="familiar"
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
          />
          <IconButton
            icon="close"
            color="muted"
            label={t('pairs.remove', { number: index + 1 })}
            className="-mr-2.5 mt-0.5"
            onPress={() => onRemove(index)}
          />
        </View>
      ))}
      <Text variant="caption" color="muted">
        {t('pairs.hint')}
      </Text>
      {pairs.length < COUNT_LIMITS.pairs && (
        <View className="flex-row">
          <AddPartPill label={t('pairs.another')} onPress={onAdd} />
        </View>
      )}
    </View>
  );
}

function PairSideField({ control, index, side, ...inputProps }) {
  const { t } = useTranslation('composer');
  const name = `pairs.${index}.${side}`;
  const limits = TEXT_LIMITS.pairSide;
  // The value is undefined for one render after its row is removed.
  const length = countCodePoints(
    normalizeLine(useWatch({ control, name }) ?? ''),
  );

  return (
    <TextField
      control={control}
      name={name}
      limits={limits}
      aria-label={t(`pairs.${side}.label`, { number: index + 1 })}
      placeholder={t(`pairs.${side}.placeholder`)}
      hint={
        length >= COUNTER_MIN_LENGTH &&
        t('common:counter', { current: length, max: limits.max })
      }
      multiline
      autoCapitalize="none"
      className="flex-1"
      {...inputProps}
    />
  );
}
