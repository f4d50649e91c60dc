import { updateProfile } from '@corporate-card/core/client/profile';
import type { UpdateProfileInput } from '@corporate-card/core/schemas/profile';
import { useMutation } from '@tanstack/react-query';
import { useRuntime } from '../app/runtime';
import { useSession } from './SessionContext';

/** Updates run one after another, so that the last response holds every change. */
export function useProfileUpdate() {
  const { api, endSignal } = useSession();
  const { sessionStore } = useRuntime();

  return useMutation({
    scope: { id: 'profile' },
    mutationFn: (input: UpdateProfileInput) => updateProfile(api, input),
    onSuccess(profile) {
      if (!endSignal.aborted) sessionStore.setState({ profile });
    },
  });
}
