import type { Card } from '@corporate-card/core/schemas/cards';
import type { ReactNode } from 'react';
import { ErrorState } from '../../ui/ErrorState';
import { ScrollContent } from '../../ui/ScrollContent';
import { Skeleton, SkeletonDetailRows } from '../../ui/Skeleton';
import { useCard } from './use-cards';

interface CardLoaderProps {
  cardId: string;
  /** The content of the Skeleton. Default: three rows. */
  skeleton?: ReactNode;
  children: (card: Card) => ReactNode;
}

/** Renders `children` with the stored card, and a loading or error screen until there is one. */
export function CardLoader({ cardId, skeleton, children }: CardLoaderProps) {
  const { card, query } = useCard(cardId);
  if (card) return children(card);
  return (
    <ScrollContent>
      {query.isError ? (
        <ErrorState query={query} />
      ) : (
        <Skeleton>{skeleton ?? <SkeletonDetailRows rowCount={3} />}</Skeleton>
      )}
    </ScrollContent>
  );
}
