import { MAX_REQUEST_NOTE_LENGTH } from '@corporate-card/core/limits';
import { transliterateName } from '@corporate-card/core/printed-name';
import type { CardRequest, LimitDuration } from '@corporate-card/core/schemas/card-requests';
import type { Card } from '@corporate-card/core/schemas/cards';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object, string } from 'yup';
import { FormTextField } from '../../forms/FormTextField';
import { LimitField } from '../../forms/LimitField';
import { useLimitInput } from '../../forms/use-limit-input';
import { useTextSchemas } from '../../forms/use-text-schemas';
import { useErrorText } from '../../i18n/use-error-text';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/FormScreen';
import { Group } from '../../ui/Group';
import { Notice } from '../../ui/Notice';
import { SECTION_GAP, useIsLargeText } from '../../ui/theme';
import { LimitDurationControl } from '../card-admin/LimitDurationControl';
import { LimitEffect } from '../card-admin/LimitEffect';
import { NameOnCardRow } from '../issue-card/NameOnCardRow';
import { useNameOnCardSchema } from '../issue-card/use-name-on-card-schema';
import { CardUsage } from './CardUsage';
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
  const getErrorText = useErrorText();
  const isLargeText = useIsLargeText();
  const { parseLimit, tryParseLimit } = useLimitInput();
  const [duration, setDuration] = useState<LimitDuration>('this_month');
  const { form, getNote } = useDecisionForm({ request, card });
  const { control } = form;
  const limitMinor = tryParseLimit(useWatch({ control, name: 'limit' }));
  const decision = useDecision(request.id, form.formState.isDirty);
  const pendingAction = decision.isPending ? decision.variables.action : null;
  const isTerminated = card?.status === 'terminated';

  const approveRequest = form.handleSubmit(({ limit, nameOnCard, note }) => {
    const input = { limitMinor: parseLimit(limit), note, ...(card ? { duration } : { nameOnCard }) };
    decision.mutate({ action: 'approve', input });
  });

  async function rejectRequest() {
    if (await form.trigger('note', { shouldFocus: true }))
      decision.mutate({ action: 'reject', input: { note: getNote() } });
  }

  const footer = (
    <View style={styles.footer}>
      {decision.error && <Notice tone="danger" message={getErrorText(decision.error)} />}
      <View style={isLargeText ? styles.footer : styles.buttons}>
        <View style={!isLargeText && styles.button}>
          <Button
            variant="secondary"
            label={t('reject')}
            isLoading={pendingAction === 'reject'}
            isDisabled={pendingAction === 'approve'}
            onPress={() => void rejectRequest()}
          />
        </View>
        <View style={!isLargeText && styles.primaryButton}>
          <Button
            label={t('approve')}
            isLoading={pendingAction === 'approve'}
            isDisabled={pendingAction === 'reject' || isTerminated}
            onPress={() => void approveRequest()}
          />
        </View>
      </View>
    </View>
  );

  return (
    <FormScreen footer={footer}>
      <FormProvider {...form}>
        <RequestHeader request={request} />
        {isTerminated ? (
          <Notice tone="warning" message={t('errors:card_terminated')} />
        ) : (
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
        <FormTextField control={control} name="note" label={t('note')} returnKeyType="done" />
      </FormProvider>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SECTION_GAP },
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flexGrow: 1 },
  primaryButton: { flexGrow: 2 },
});
