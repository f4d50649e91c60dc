import { MAX_REQUEST_NOTE_LENGTH } from '@corporate-card/core/limits';
import type { Card } from '@corporate-card/core/schemas/cards';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { LimitField } from '../../forms/LimitField';
import { NoteField } from '../../forms/NoteField';
import { SubmitFooter } from '../../forms/SubmitFooter';
import { useLimitInput } from '../../forms/use-limit-input';
import { useTextSchemas } from '../../forms/use-text-schemas';
import { useFormatters } from '../../i18n/use-formatters';
import type { RootScreenProps, RootStackParamList } from '../../navigation/routes';
import { DetailRow } from '../../ui/DetailRow';
import { FormScreen } from '../../ui/FormScreen';
import { Group } from '../../ui/Group';
import { CardLoader } from '../cards/CardLoader';
import { formatMaskedNumber, useCardName } from '../cards/use-card-name';
import { getMissingAmount, listSuggestedLimits } from './required-limit';
import { useSendRequest } from './use-send-request';

interface RequestLimitFormProps {
  card: Card;
  declinedPayment: RootStackParamList['RequestLimit']['declinedPayment'];
}

function RequestLimitForm({ card, declinedPayment }: RequestLimitFormProps) {
  const { t } = useTranslation('holderRequests');
  const { formatAmount, formatLimit } = useFormatters();
  const { createHigherLimitSchema, parseLimit, toLimitText } = useLimitInput();
  const { createOptionalLineSchema } = useTextSchemas();
  const cardName = useCardName()(card);
  const currentLimit = formatLimit(card.effectiveLimitMinor, card.currency);
  const missingMinor = getMissingAmount(card, declinedPayment?.amountMinor ?? 0);
  const suggestedLimits = listSuggestedLimits(card, missingMinor);

  const schema = object({
    limit: createHigherLimitSchema(card.effectiveLimitMinor, t('limit.notHigher', { limit: currentLimit })),
    reason: createOptionalLineSchema(MAX_REQUEST_NOTE_LENGTH),
  });
  const { control, formState, handleSubmit } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { limit: toLimitText(suggestedLimits[0] ?? card.effectiveLimitMinor), reason: '' },
  });
  const { requestId, mutation, sendRequest } = useSendRequest(formState.isDirty);

  const submitForm = handleSubmit(({ limit, reason }) =>
    sendRequest({
      id: requestId,
      kind: 'higher_limit',
      cardId: card.id,
      transactionId: declinedPayment?.id,
      requestedLimitMinor: parseLimit(limit),
      reason: reason || null,
    }),
  );

  return (
    <FormScreen footer={<SubmitFooter label={t('send')} mutation={mutation} onSubmit={submitForm} />}>
      <LimitField control={control} name="limit" label={t('limit.newLimit')} presetsMinor={suggestedLimits} />
      <Group>
        <DetailRow label={cardName} value={formatMaskedNumber(card)} />
        <DetailRow label={t('limit.currentLimit')} value={currentLimit} />
        {declinedPayment && missingMinor > 0 && (
          <DetailRow
            label={t('limit.missing', { merchant: declinedPayment.merchantName })}
            value={formatAmount(missingMinor, card.currency)}
          />
        )}
      </Group>
      <NoteField control={control} name="reason" label={t('reason')} hint={t('limit.hint')} />
    </FormScreen>
  );
}

export function RequestLimitScreen({ route }: RootScreenProps<'RequestLimit'>) {
  const { cardId, declinedPayment } = route.params;
  return (
    <CardLoader cardId={cardId}>
      {(card) => <RequestLimitForm card={card} declinedPayment={declinedPayment} />}
    </CardLoader>
  );
}
