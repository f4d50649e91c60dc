import { MAX_REQUEST_NOTE_LENGTH } from '@corporate-card/core/limits';
import { transliterateName } from '@corporate-card/core/printed-name';
import type { CardRequest, LimitDuration } from '@corporate-card/core/schemas/card-requests';
import type { Card } from '@corporate-card/core/schemas/cards';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { LimitField } from '../../forms/LimitField';
import { NoteField } from '../../forms/NoteField';
import { useLimitInput } from '../../forms/use-limit-input';
import { useTextSchemas } from '../../forms/use-text-schemas';
import { useFormatters } from '../../i18n/use-formatters';
import { FormScreen } from '../../ui/FormScreen';
import { Group } from '../../ui/Group';
import { LimitDurationControl } from '../card-admin/LimitDurationControl';
import { LimitEffect } from '../card-admin/LimitEffect';
import { useIssuerUnavailableReason } from '../cards/use-card-action';
import { NameOnCardRow } from '../issue-card/NameOnCardRow';
import { useNameOnCardSchema } from '../issue-card/use-name-on-card-schema';
import { CardUsage } from './CardUsage';
import { DecisionFooter } from './DecisionFooter';
import { RequestedCardRows } from './RequestedCardRows';
import { RequestHeader } from './RequestHeader';
import { useDecision } from './use-decision';

interface DecisionFormProps {
  request: CardRequest;
  /** The card whose limit is requested. Absent for a new card. */
  card?: Card;
}

function useDecisionForm({ request, card }: DecisionFormProps) {
  const { t } = useTranslation('requestDecisions');
  const { formatLimit } = useFormatters();
  const { createHigherLimitSchema, toLimitText } = useLimitInput();
  const nameOnCardSchema = useNameOnCardSchema();
  const { createOptionalLineSchema } = useTextSchemas();
  const currentLimitMinor = card?.effectiveLimitMinor ?? 0;
  const notHigherText = t('notHigher', { limit: formatLimit(currentLimitMinor, request.currency) });
  const noteSchema = createOptionalLineSchema(MAX_REQUEST_NOTE_LENGTH);

  const form = useForm({
    defaultValues: {
      limit: toLimitText(request.requestedLimitMinor),
      nameOnCard: transliterateName(request.holderName),
      note: '',
    },
    resolver: yupResolver(
      object({
        limit: createHigherLimitSchema(currentLimitMinor, notHigherText),
        nameOnCard: card ? string().defined() : nameOnCardSchema,
        note: noteSchema,
      }),
    ),
  });
  return { form, getNote: () => noteSchema.cast(form.getValues('note')) };
}

export function DecisionForm({ request, card }: DecisionFormProps) {
  const { t } = useTranslation(['requestDecisions', 'errors', 'issueCard']);
  const issuerReason = useIssuerUnavailableReason();
  const { parseLimit, tryParseLimit } = useLimitInput();
  const [duration, setDuration] = useState<LimitDuration>('this_month');
  const { form, getNote } = useDecisionForm({ request, card });
  const { control } = form;
  const limitMinor = tryParseLimit(useWatch({ control, name: 'limit' }));
  const decision = useDecision(request.id, form.formState.isDirty);
  const isTerminated = card?.status === 'terminated';
  const terminatedReason = isTerminated ? t('errors:card_terminated') : null;

  const approveRequest = form.handleSubmit(({ limit, nameOnCard, note }) => {
    const input = { limitMinor: parseLimit(limit), note, ...(card ? { duration } : { nameOnCard }) };
    decision.mutate({ action: 'approve', input });
  });

  async function rejectRequest() {
    if (await form.trigger('note', { shouldFocus: true }))
      decision.mutate({ action: 'reject', input: { note: getNote() } });
  }

  return (
    <FormScreen
      footer={
        <DecisionFooter
          decision={decision}
          approvalDisabledReason={card ? terminatedReason : issuerReason}
          onApprove={approveRequest}
          onReject={rejectRequest}
        />
      }
    >
      <FormProvider {...form}>
        <RequestHeader request={request} />
        {!isTerminated && (
          <LimitField
            control={control}
            name="limit"
            label={t(card ? 'newLimit' : 'issueCard:limit')}
            presetsMinor={[]}
          >
            {card && <LimitDurationControl value={duration} onChange={setDuration} />}
          </LimitField>
        )}
        {card && !isTerminated && <LimitEffect card={card} limitMinor={limitMinor} duration={duration} />}
        {card ? (
          <CardUsage card={card} transactionId={request.transactionId} />
        ) : (
          <Group>
            <RequestedCardRows request={request} />
            <NameOnCardRow />
          </Group>
        )}
        <NoteField
          control={control}
          name="note"
          label={t('note')}
          hint={t('noteHint', { name: request.holderName })}
        />
      </FormProvider>
    </FormScreen>
  );
}
