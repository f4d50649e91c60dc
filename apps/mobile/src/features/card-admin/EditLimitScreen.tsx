import { updateCard } from '@corporate-card/core/client/cards';
import { addDays } from '@corporate-card/core/periods';
import type { LimitDuration } from '@corporate-card/core/schemas/card-requests';
import type { Card, UpdateCardInput } from '@corporate-card/core/schemas/cards';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { LimitField } from '../../forms/LimitField';
import { SubmitFooter } from '../../forms/SubmitFooter';
import { useDiscardConfirmation } from '../../forms/use-discard-confirmation';
import { useLimitInput } from '../../forms/use-limit-input';
import { useFormatters } from '../../i18n/use-formatters';
import type { RootScreenProps } from '../../navigation/routes';
import { useApi } from '../../session/SessionContext';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/FormScreen';
import { Panel } from '../../ui/Group';
import { LimitBar } from '../../ui/LimitBar';
import { showToast } from '../../ui/toast-store';
import { CardLoader } from '../cards/CardLoader';
import { useCardAction } from '../cards/use-card-action';
import { CardCaption } from './CardCaption';
import { LimitDurationControl } from './LimitDurationControl';
import { LimitEffect } from './LimitEffect';

function EditLimitForm({ card }: { card: Card }) {
  const { t } = useTranslation('cardAdmin');
  const api = useApi();
  const { formatLimit, formatDate } = useFormatters();
  const { limitSchema, parseLimit, tryParseLimit, toLimitText } = useLimitInput();
  const hasTemporaryLimit = card.temporaryLimitMinor !== null;
  const lastDate = formatDate(addDays(card.renewsOn, -1), 'dayMonth');
  const [duration, setDuration] = useState<LimitDuration>(hasTemporaryLimit ? 'this_month' : 'permanent');
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { limit: toLimitText(card.effectiveLimitMinor) },
    resolver: yupResolver(object({ limit: limitSchema })),
  });
  const limitMinor = tryParseLimit(useWatch({ control, name: 'limit' }));
  const closeSavedForm = useDiscardConfirmation(formState.isDirty);
  const mutation = useCardAction((input: UpdateCardInput) => updateCard(api, card.id, input));

  function saveCard(input: UpdateCardInput) {
    mutation.mutate(input, {
      onSuccess({ effectiveLimitMinor, temporaryLimitMinor, currency }) {
        const textKey = temporaryLimitMinor === null ? 'limit.saved' : 'limit.savedTemporary';
        const limit = formatLimit(effectiveLimitMinor, currency);
        closeSavedForm();
        showToast({ tone: 'success', message: t(textKey, { limit, date: lastDate }) });
      },
    });
  }

  const submitForm = handleSubmit(({ limit }) =>
    saveCard(
      duration === 'permanent'
        ? { monthlyLimitMinor: parseLimit(limit) }
        : { temporaryLimitMinor: parseLimit(limit) },
    ),
  );

  return (
    <FormScreen footer={<SubmitFooter label={t('limit.submit')} mutation={mutation} onSubmit={submitForm} />}>
      <LimitDurationControl value={duration} onChange={setDuration} />
      <LimitField control={control} name="limit" label={t(`limit.labels.${duration}`, { date: lastDate })} />
      <LimitEffect card={card} limitMinor={limitMinor} duration={duration} />
      <Panel>
        <CardCaption card={card} />
        <LimitBar card={{ ...card, effectiveLimitMinor: limitMinor ?? card.effectiveLimitMinor }} />
      </Panel>
      {hasTemporaryLimit && (
        <Button
          variant="secondary"
          label={t('limit.removeTemporary')}
          isDisabled={mutation.isPending}
          onPress={() => saveCard({ temporaryLimitMinor: null })}
        />
      )}
    </FormScreen>
  );
}

export function EditLimitScreen({ route }: RootScreenProps<'EditLimit'>) {
  return <CardLoader cardId={route.params.cardId}>{(card) => <EditLimitForm card={card} />}</CardLoader>;
}
