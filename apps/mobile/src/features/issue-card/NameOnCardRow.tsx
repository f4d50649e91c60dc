import { transliterateName } from '@corporate-card/core/printed-name';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextRow } from '../../forms/FormTextRow';

/** Edits the `nameOnCard` field of the enclosing FormProvider. */
export function NameOnCardRow() {
  const { t } = useTranslation('issueCard');
  const { control } = useFormContext<{ nameOnCard: string }>();
  const typedName = useWatch({ control, name: 'nameOnCard' });
  const printedName = transliterateName(typedName);
  return (
    <FormTextRow
      control={control}
      name="nameOnCard"
      label={t('nameOnCard')}
      hint={printedName === typedName.trim() ? undefined : t('printedAs', { name: printedName })}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
