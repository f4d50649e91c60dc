import { approveCardRequest, rejectCardRequest } from '@corporate-card/core/client/card-requests';
import type {
  ApproveCardRequestInput,
  RejectCardRequestInput,
} from '@corporate-card/core/schemas/card-requests';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDiscardConfirmation } from '../../forms/use-discard-confirmation';
import { useSession } from '../../session/SessionContext';
import { showToast } from '../../ui/toast-store';
import { REQUESTS_QUERY_KEY } from './use-requests';

type Decision =
  { action: 'approve'; input: ApproveCardRequestInput } | { action: 'reject'; input: RejectCardRequestInput };

/** Sends the admin's decision and then closes the screen. */
export function useDecision(requestId: string, hasUnsavedInput: boolean) {
  const { t } = useTranslation('requestDecisions');
  const { api, queryClient, services } = useSession();
  const closeSavedForm = useDiscardConfirmation(hasUnsavedInput);

  return useMutation({
    mutationFn: ({ action, input }: Decision) =>
      action === 'approve'
        ? approveCardRequest(api, requestId, input)
        : rejectCardRequest(api, requestId, input),
    onSuccess(_request, { action }) {
      closeSavedForm();
      showToast({ tone: 'success', message: t(action === 'approve' ? 'approved' : 'rejected') });
    },
    onError: () => services.haptics.play('error'),
    // After a failure too: another admin may have decided first.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: REQUESTS_QUERY_KEY }),
  });
}
