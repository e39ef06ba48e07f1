import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/shared/components/ui';

import { useCardSize } from '../hooks/use-card-size';

const TILE_COUNT = 4;

export function CardsSkeleton() {
  const { height } = useCardSize();

  return (
    <SkeletonGroup className="gap-10">
      <View style={{ height }}>
        <Skeleton className="flex-1 rounded-card" />
      </View>
      <View className="flex-row justify-around">
        {Array.from({ length: TILE_COUNT }, (_, index) => (
          <Skeleton key={index} className="h-[50px] w-[50px] rounded-full" />
        ))}
      </View>
      <Skeleton className="h-8 rounded-field" />
    </SkeletonGroup>
  );
}
