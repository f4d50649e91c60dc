import { createCardRequest } from '@corporate-card/core/client/card-requests';
import type { CreateCardRequestInput } from '@corporate-card/core/schemas/card-requests';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardConfirmation } from '../../forms/use-discard-confirmation';
import { useSession } from '../../session/SessionContext';
import { showToast } from '../../ui/toast-store';
import { useRequestMutation } from './use-own-requests';

/** Sends a form's request and closes the form. Each attempt uses `requestId`, so a retry never duplicates. */
export function useSendRequest(isFormDirty: boolean) {
  const { t } = useTranslation('holderRequests');
  const { api, services } = useSession();
  const [requestId] = useState(services.device.createUuid);
  const closeSavedForm = useDiscardConfirmation(isFormDirty);
  const mutation = useRequestMutation((input: CreateCardRequestInput) => createCardRequest(api, input));

  function sendRequest(input: CreateCardRequestInput) {
    mutation.mutate(input, {
      onSuccess: () => {
        closeSavedForm();
        showToast({ tone: 'success', message: t('sent') });
      },
      onError: () => services.haptics.play('error'),
    });
  }

  return { requestId, mutation, sendRequest };
}
