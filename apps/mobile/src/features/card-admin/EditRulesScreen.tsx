import { CATEGORIES } from '@corporate-card/core/categories';
import { updateCard } from '@corporate-card/core/client/cards';
import type { Card, UpdateCardInput } from '@corporate-card/core/schemas/cards';
import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { array, boolean, object, string } from 'yup';
import { LimitField } from '../../forms/LimitField';
import { SubmitFooter } from '../../forms/SubmitFooter';
import { useDiscardConfirmation } from '../../forms/use-discard-confirmation';
import { useLimitInput } from '../../forms/use-limit-input';
import type { RootScreenProps } from '../../navigation/routes';
import { useApi } from '../../session/SessionContext';
import { Footnote } from '../../ui/Footnote';
import { FormScreen } from '../../ui/FormScreen';
import { Group } from '../../ui/Group';
import { SwitchRow } from '../../ui/SwitchRow';
import { showToast } from '../../ui/toast-store';
import { CardLoader } from '../cards/CardLoader';
import { useCardAction } from '../cards/use-card-action';
import { CardCaption } from './CardCaption';
import { CategoryChips } from './CategoryChips';

const MAXIMUM_PRESETS_MINOR = [50_00, 100_00, 250_00, 1000_00];
const DEFAULT_MAXIMUM_MINOR = 250_00;

function EditRulesForm({ card }: { card: Card }) {
  const { t } = useTranslation('cardAdmin');
  const api = useApi();
  const { limitSchema, parseLimit, toLimitText } = useLimitInput();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      hasMaximum: card.maxTransactionMinor !== null,
      maximum: toLimitText(card.maxTransactionMinor ?? DEFAULT_MAXIMUM_MINOR),
      isRestricted: card.allowedCategories !== null,
      categories: card.allowedCategories ?? [],
    },
    resolver: yupResolver(
      object({
        hasMaximum: boolean().defined(),
        maximum: limitSchema.when('hasMaximum', { is: false, then: () => string() }),
        isRestricted: boolean().defined(),
        categories: array(string().oneOf(CATEGORIES).defined()).defined(),
      }),
    ),
  });
  const { field: hasMaximum } = useController({ control, name: 'hasMaximum' });
  const { field: isRestricted } = useController({ control, name: 'isRestricted' });
  const { field: categories } = useController({ control, name: 'categories' });
  const isCategoryMissing = isRestricted.value && categories.value.length === 0;
  const closeSavedForm = useDiscardConfirmation(formState.isDirty);
  const mutation = useCardAction((input: UpdateCardInput) => updateCard(api, card.id, input));

  function handleSaved() {
    closeSavedForm();
    showToast({ tone: 'success', message: t('rules.saved') });
  }

  const submitForm = handleSubmit((values) => {
    const maxTransactionMinor = values.hasMaximum ? parseLimit(values.maximum) : null;
    const allowedCategories = values.isRestricted ? values.categories : null;
    mutation.mutate({ maxTransactionMinor, allowedCategories }, { onSuccess: handleSaved });
  });

  return (
    <FormScreen
      footer={
        <SubmitFooter
          label={t('rules.submit')}
          mutation={mutation}
          disabledReason={isCategoryMissing ? t('rules.categoryMissing') : null}
          onSubmit={submitForm}
        />
      }
    >
      <CardCaption card={card} isAboveGroup />
      <Group>
        <SwitchRow
          title={t('rules.hasMaximum')}
          subtitle={t('rules.hasMaximumDescription')}
          value={hasMaximum.value}
          onValueChange={hasMaximum.onChange}
        />
        {hasMaximum.value && (
          <LimitField
            control={control}
            name="maximum"
            label={t('rules.maximum')}
            presetsMinor={MAXIMUM_PRESETS_MINOR}
          />
        )}
      </Group>
      <Group>
        <SwitchRow
          title={t('rules.isRestricted')}
          subtitle={t('rules.isRestrictedDescription')}
          value={isRestricted.value}
          onValueChange={isRestricted.onChange}
        />
        {isRestricted.value && <CategoryChips value={categories.value} onChange={categories.onChange} />}
      </Group>
      <Footnote>{t('rules.hint')}</Footnote>
    </FormScreen>
  );
}

export function EditRulesScreen({ route }: RootScreenProps<'EditRules'>) {
  return <CardLoader cardId={route.params.cardId}>{(card) => <EditRulesForm card={card} />}</CardLoader>;
}
