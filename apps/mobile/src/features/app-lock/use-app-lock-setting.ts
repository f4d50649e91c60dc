import { updateProfile } from '@corporate-card/core/client/profile';
import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useRuntime } from '../../app/runtime';
import { useApi } from '../../session/SessionContext';

/** The lock belongs to this device, so it changes offline too. The profile only records the last choice. */
export function useAppLockSetting() {
  const api = useApi();
  const { sessionStore } = useRuntime();
  const isEnabled = useStore(sessionStore, (state) => state.isAppLockEnabled);
  const { mutate: recordChoice } = useMutation({
    mutationFn: (biometricEnabled: boolean) => updateProfile(api, { biometricEnabled }),
  });

  function setIsEnabled(isAppLockEnabled: boolean) {
    sessionStore.setState({ isAppLockEnabled });
    recordChoice(isAppLockEnabled);
  }

  return { isEnabled, setIsEnabled };
}
