import { CARD_ASPECT_RATIO, RADII } from '@corporate-card/core/design-tokens';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../ui/Skeleton';

export function HomeSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock aspectRatio={CARD_ASPECT_RATIO} borderRadius={RADII.group} />
      <SkeletonBlock width="50%" height={22} />
      <SkeletonBlock height={8} />
      <SkeletonBlock width="60%" height={14} />
      <SkeletonRows rowCount={4} />
    </Skeleton>
  );
}
