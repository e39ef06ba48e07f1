import { type PropsWithChildren, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import type { Account } from '@/shared/accounts';
import { openCard, type PaymentCard } from '@/shared/cards';
import { Touchable } from '@/shared/components/ui';
import { radii } from '@/shared/theme';

import { useCardSize } from '../hooks/use-card-size';
import { CardFace } from './card-face';

const VISIBLE_EDGE_HEIGHT = 64;
const SPRING = { damping: 20, stiffness: 150, mass: 1 };
const EDGE_SHADOW = '0 -3px 12px #00000040';

/** Slides down from the top of the stack to its own offset. */
function StackLayer({ index, children }: PropsWithChildren<{ index: number }>) {
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withSpring(index * VISIBLE_EDGE_HEIGHT, SPRING));
  }, [index, offset]);

  return (
    <Animated.View
      style={[
        { position: 'absolute', left: 0, right: 0, borderRadius: radii.card },
        index > 0 && { boxShadow: EDGE_SHADOW },
        slideStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}

export function CardStack({ cards, account }: { cards: PaymentCard[]; account: Account }) {
  const { height } = useCardSize();

  return (
    <View style={{ height: height + (cards.length - 1) * VISIBLE_EDGE_HEIGHT }}>
      {cards.map((card, index) => (
        <StackLayer key={card.id} index={index}>
          <Touchable onPress={() => openCard(card.id)}>
            <CardFace card={card} account={account} isCovered={index < cards.length - 1} />
          </Touchable>
        </StackLayer>
      ))}
    </View>
  );
}
