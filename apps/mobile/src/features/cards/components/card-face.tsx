import { LinearGradient } from 'expo-linear-gradient';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Path, Rect } from 'react-native-svg';

import { type Account, useAccountName } from '@/shared/accounts';
import { CARD_GRADIENTS, FROZEN_GRADIENT, GRADIENT_DIRECTION, type PaymentCard, useCardName } from '@/shared/cards';
import { BrandMark, Text, type TextProps } from '@/shared/components/ui';
import { brandColors, useTheme } from '@/shared/theme';

import { useCardSize } from '../hooks/use-card-size';

const FROST_DURATION_MS = 450;
const BADGE_BACKGROUND = '#00000038';

function FaceText({ style, ...props }: TextProps) {
  return (
    <Text numberOfLines={1} maxFontSizeMultiplier={1.2} style={[{ color: brandColors.onGradient }, style]} {...props} />
  );
}

function Frost({ isFrozen, height }: { isFrozen: boolean; height: number }) {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isFrozen ? 1 : 0, { duration: FROST_DURATION_MS }),
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <LinearGradient colors={FROZEN_GRADIENT} {...GRADIENT_DIRECTION} style={StyleSheet.absoluteFill} />
      <View className="absolute -right-12 top-0 rotate-12 opacity-20">
        <Snowflake size={height * 1.15} color={brandColors.onGradient} strokeWidth={0.9} />
      </View>
    </Animated.View>
  );
}

function ContactChip() {
  const { colors } = useTheme();
  return (
    <View>
      <Svg width={38} height={28} viewBox="0 0 38 28">
        <Rect width={38} height={28} rx={6} fill={colors.accent} />
        <Path d="M0 10h13M0 18h13M25 10h13M25 18h13M13 0v28M25 0v28" stroke={BADGE_BACKGROUND} />
      </Svg>
    </View>
  );
}

interface CardFaceProps {
  card: Pick<PaymentCard, 'kind' | 'status' | 'last4' | 'holderName'>;
  account: Account | undefined;
  /** A covered card shows only its top edge, so the badge carries its digits. */
  isCovered?: boolean;
}

export function CardFace({ card, account, isCovered = false }: CardFaceProps) {
  const { t } = useTranslation(['cards', 'cardNames']);
  const { height } = useCardSize();
  const getAccountName = useAccountName();
  const cardName = useCardName()(card);
  const accountName = account ? getAccountName(account) : '';
  const status = t(`cardNames:statuses.${card.status}`);
  const uncoveredBadge = card.status === 'active' ? t(`cardNames:kinds.${card.kind}`) : status;

  return (
    <View
      accessible
      role="img"
      aria-label={[cardName, status, accountName, card.holderName, t('network')].filter(Boolean).join(', ')}
      className="justify-between overflow-hidden rounded-card p-5"
      style={{ height }}
    >
      <LinearGradient
        colors={CARD_GRADIENTS[account?.kind ?? 'main']}
        {...GRADIENT_DIRECTION}
        style={StyleSheet.absoluteFill}
      />
      <View className="absolute" style={{ right: -height * 0.3, top: -height * 0.34 }}>
        <BrandMark size={height * 1.15} dotColor={brandColors.gradientDot} accentColor={brandColors.gradientDot} />
      </View>
      <Frost isFrozen={card.status === 'frozen'} height={height} />

      <View className="flex-row items-center gap-2">
        <BrandMark size={22} dotColor={brandColors.onGradient} />
        <FaceText variant="heading" className="grow">
          ciranda
        </FaceText>
        <View
          className="shrink flex-row items-center gap-1 rounded-full px-2.5 py-1"
          style={{ backgroundColor: BADGE_BACKGROUND }}
        >
          {card.status === 'frozen' && <Snowflake size={14} color={brandColors.onGradient} />}
          <FaceText variant="caption" weight="semibold" className="shrink">
            {isCovered ? cardName : uncoveredBadge}
          </FaceText>
        </View>
      </View>

      {card.kind === 'physical' && <ContactChip />}

      <View className="gap-1">
        <FaceText variant="heading" weight="semibold" isTabular style={{ letterSpacing: 2 }}>
          •••• {card.last4 ?? '••••'}
        </FaceText>
        <View className="flex-row items-center gap-3">
          <FaceText variant="caption" className="flex-1">
            {card.holderName}
          </FaceText>
          <FaceText variant="caption" weight="bold">
            {t('network')}
          </FaceText>
        </View>
      </View>
    </View>
  );
}
