import { CARD_ASPECT_RATIO, RADII } from '@corporate-card/core/design-tokens';
import type { Card } from '@corporate-card/core/schemas/cards';
import type { ReactNode } from 'react';
import { ErrorState } from '../../ui/ErrorState';
import { ScrollContent } from '../../ui/ScrollContent';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../ui/Skeleton';
import { useCard } from './use-cards';

interface CardLoaderProps {
  cardId: string;
  children: (card: Card) => ReactNode;
}

/** Renders `children` with the stored card, and a loading or error screen until there is one. */
export function CardLoader({ cardId, children }: CardLoaderProps) {
  const { card, query } = useCard(cardId);
  if (card) return children(card);
  return (
    <ScrollContent>
      {query.isError ? (
        <ErrorState query={query} />
      ) : (
        <Skeleton>
          <SkeletonBlock aspectRatio={CARD_ASPECT_RATIO} borderRadius={RADII.group} />
          <SkeletonRows rowCount={3} />
        </Skeleton>
      )}
    </ScrollContent>
  );
}
