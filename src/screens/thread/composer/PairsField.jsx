import {
  COUNT_LIMITS,
  countCodePoints,
  normalizeLine,
  TEXT_LIMITS,
} from '@lamplike/rules';
import { clsx } from 'clsx';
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
import { useIsNarrow } from '@hooks/useIsNarrow';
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
          <PairInputs form={form} index={index} />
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

function PairInputs({ form, index }) {
  const isStacked = useIsNarrow();
  const sideProps = {
    control: form.control,
    index,
    className: clsx(!isStacked && 'flex-1'),
  };

  return (
    <View
      className={clsx('flex-1', isStacked ? 'pb-2.5' : 'flex-row items-start')}
    >
      <PairSideField
        {...sideProps}
        side="idea"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus(`pairs.${index}.familiar`)}
      />
      <View className={clsx('justify-center px-1', !isStacked && 'h-[50px]')}>
        <Icon name="arrow-left-right" size={16} color="muted" />
      </View>
      <PairSideField
        {...sideProps}
        side="familiar"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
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
      {...inputProps}
    />
  );
}
