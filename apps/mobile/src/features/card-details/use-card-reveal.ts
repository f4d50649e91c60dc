import { revealCardDetails } from '@corporate-card/core/client/card-details';
import type { Card, CardDetails } from '@corporate-card/core/schemas/cards';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../session/SessionContext';
import { useErrorToast } from '../../ui/use-error-toast';
import { useDeviceSecretGate } from './use-device-secret-gate';

const REVEAL_DURATION_MS = 30_000;

export interface RevealedCard {
  details: CardDetails;
  /** Epoch milliseconds. */
  hidesAt: number;
}

/** The details live in this hook's state only: never in a store, a query or a mutation's result. */
export function useCardReveal(card: Card) {
  const { t } = useTranslation('cardDetails');
  const navigation = useNavigation();
  const { api, services } = useSession();
  const showErrorToast = useErrorToast();
  const runWithDeviceSecret = useDeviceSecretGate();
  const [revealedCard, setRevealedCard] = useState<RevealedCard | null>(null);
  if (revealedCard && card.status === 'terminated') setRevealedCard(null);

  const { mutate: showDetails, isPending } = useMutation({
    async mutationFn() {
      const details = await runWithDeviceSecret(t('prompt'), (secret) =>
        revealCardDetails(api, card.id, secret),
      );
      const hasUserLeft = !navigation.isFocused() || services.appLifecycle.getState() === 'background';
      if (details && !hasUserLeft) setRevealedCard({ details, hidesAt: Date.now() + REVEAL_DURATION_MS });
    },
    onError: showErrorToast,
  });

  useEffect(() => navigation.addListener('blur', () => setRevealedCard(null)), [navigation]);

  // `inactive` does not count: iOS reports it while the biometric prompt closes.
  useEffect(
    () =>
      services.appLifecycle.subscribe((state) => {
        if (state === 'background') setRevealedCard(null);
      }),
    [services],
  );

  return { revealedCard, isPending, showDetails, hideDetails: () => setRevealedCard(null) };
}

export type CardReveal = ReturnType<typeof useCardReveal>;
