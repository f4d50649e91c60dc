import { createBusinessMealRecord } from '@corporate-card/core/client/expense-records';
import { MAX_ATTENDEE_COUNT, TIP_METHODS } from '@corporate-card/core/expense-records';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useController, useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../forms/FormTextField';
import type { RootScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useIsLargeText } from '../../ui/theme';
import { RecordForm } from './RecordForm';
import { useBusinessMealForm } from './use-business-meal-form';
import { useSaveRecord } from './use-save-record';

type MealForm = ReturnType<typeof useBusinessMealForm>['form'];

function AttendeeFields({ control, setFocus }: Pick<MealForm, 'control' | 'setFocus'>) {
  const { t } = useTranslation('expenseRecords', { keyPrefix: 'meal' });
  const { fields, append, remove } = useFieldArray({ control, name: 'attendees' });
  const isLargeText = useIsLargeText();
  return (
    <>
      {fields.map(({ id }, index) => (
        <FormTextField
          key={id}
          control={control}
          name={`attendees.${index}.name`}
          label={t('attendee', { number: index + 1 })}
          placeholder={t('attendeePlaceholder')}
          autoCapitalize="words"
          autoCorrect={false}
          onNext={() => setFocus(index + 1 < fields.length ? `attendees.${index + 1}.name` : 'tip')}
          trailing={
            fields.length > 1 && (
              <IconButton
                icon={X}
                label={t('removeAttendee', { number: index + 1 })}
                color="secondary"
                hasBackground={false}
                onPress={() => remove(index)}
              />
            )
          }
        />
      ))}
      {fields.length < MAX_ATTENDEE_COUNT && (
        <Button
          variant="secondary"
          size={isLargeText ? 'regular' : 'small'}
          icon={Plus}
          label={t('addAttendee')}
          onPress={() => append({ name: '' })}
        />
      )}
    </>
  );
}

function TipFields({ control, currency }: { control: MealForm['control']; currency: string }) {
  const { t } = useTranslation('expenseRecords', { keyPrefix: 'meal' });
  const hasTip = useWatch({ control, name: 'tip' }).trim() !== '';
  const { field: tipMethod } = useController({ control, name: 'tipMethod' });
  return (
    <>
      <FormTextField
        control={control}
        name="tip"
        label={t('tip', { currency })}
        inputMode="decimal"
        returnKeyType="done"
      />
      {hasTip && (
        <SegmentedControl
          label={t('tipMethod')}
          options={TIP_METHODS.map((value) => ({ value, label: t(`tipMethods.${value}`) }))}
          value={tipMethod.value}
          onChange={tipMethod.onChange}
        />
      )}
    </>
  );
}

export function BusinessMealScreen({ route }: RootScreenProps<'BusinessMeal'>) {
  const { transaction } = route.params;
  const { t } = useTranslation('expenseRecords');
  const { form, toRecordInput } = useBusinessMealForm(transaction);
  const { control } = form;
  const { mutation, saveRecord } = useSaveRecord({
    createRecord: createBusinessMealRecord,
    isFormDirty: useFormState({ control }).isDirty,
    successMessage: t('meal.saved'),
  });

  return (
    <RecordForm
      transaction={transaction}
      submitLabel={t('meal.save')}
      mutation={mutation}
      onSubmit={form.handleSubmit((values) => saveRecord(toRecordInput(values)))}
    >
      <FormTextField
        control={control}
        name="occasion"
        label={t('meal.occasion')}
        placeholder={t('meal.occasionPlaceholder')}
        hint={t('meal.occasionHint')}
        onNext={() => form.setFocus('restaurantAddress')}
      />
      <FormTextField
        control={control}
        name="restaurantAddress"
        label={t('meal.address')}
        placeholder={t('addressPlaceholder')}
        autoCapitalize="words"
        onNext={() => form.setFocus('attendees.0.name')}
      />
      <AttendeeFields control={control} setFocus={form.setFocus} />
      <TipFields control={control} currency={transaction.currency} />
    </RecordForm>
  );
}
