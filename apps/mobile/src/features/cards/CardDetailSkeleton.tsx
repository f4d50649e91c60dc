import { CARD_ASPECT_RATIO, RADII } from '@corporate-card/core/design-tokens';
import { Panel } from '../../ui/Group';
import { LimitBarSkeleton } from '../../ui/LimitBar';
import { RoundActionRow, RoundActionSkeleton } from '../../ui/RoundAction';
import { SkeletonBlock, SkeletonDetailRows } from '../../ui/Skeleton';

export function CardDetailSkeleton() {
  return (
    <>
      <SkeletonBlock aspectRatio={CARD_ASPECT_RATIO} borderRadius={RADII.group} />
      <RoundActionRow>
        <RoundActionSkeleton />
        <RoundActionSkeleton />
        <RoundActionSkeleton />
      </RoundActionRow>
      <Panel>
        <LimitBarSkeleton />
      </Panel>
      <SkeletonDetailRows rowCount={4} />
    </>
  );
}
