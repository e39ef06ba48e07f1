import { Skeleton, SkeletonGroup } from '@/shared/components/ui';

export function RequestSkeleton() {
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className="h-44 rounded-card" />
      <Skeleton className="h-[52px] rounded-full" />
      <Skeleton className="h-12 rounded-field" />
      <Skeleton className="h-12 rounded-field" />
    </SkeletonGroup>
  );
}
