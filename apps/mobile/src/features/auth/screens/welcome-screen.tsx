import { LinearGradient } from 'expo-linear-gradient';
import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg from 'react-native-svg';

import { BrandDots, BrandMark, Icon, Text, Touchable, useBottomMargin } from '@/shared/components/ui';
import { setLanguage, usePreferences } from '@/shared/preferences';
import { brandColors, ThemeScope } from '@/shared/theme';

import { setVerification } from '../lib/verification-store';

/** Forgets the number verified in an abandoned attempt, which may not be the one needed now. */
function startFlow(href: string): void {
  setVerification(null);
  router.push(href);
}

/** The mark, as large as the free space allows and cut off by the right edge. */
function RingBackdrop() {
  return (
    <View aria-hidden className="min-h-24 grow">
      <Svg
        viewBox="-50 -50 73.5 100"
        preserveAspectRatio="xMaxYMid meet"
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        <BrandDots dotColor={brandColors.gradientDot} />
      </Svg>
    </View>
  );
}

function LanguageToggle() {
  const { t } = useTranslation('auth');
  const language = usePreferences((preferences) => preferences.language);

  return (
    <Touchable
      aria-label={t('welcome.switchLanguage')}
      className="min-h-11 justify-center"
      onPress={() => setLanguage(language === 'en' ? 'pt-BR' : 'en')}
    >
      <View
        className="flex-row items-center gap-1.5 rounded-field px-3 py-2"
        style={{ backgroundColor: brandColors.gradientDot }}
      >
        <Icon icon={Languages} color="onPrimary" size={15} />
        <Text variant="caption" weight="semibold" color="onPrimary">
          {language.slice(0, 2).toUpperCase()}
        </Text>
      </View>
    </Touchable>
  );
}

export function WelcomeScreen() {
  const { t } = useTranslation('auth');
  const isFocused = useIsFocused();
  const padding = { paddingTop: useSafeAreaInsets().top, paddingBottom: useBottomMargin() };

  return (
    <LinearGradient
      colors={[brandColors.gradientStart, brandColors.gradientEnd]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={{ flex: 1 }}
    >
      {isFocused && <StatusBar style="light" />}
      <ThemeScope scheme="light" className="flex-1">
        <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1, ...padding }}>
          <View className="h-14 flex-row items-center gap-2.5 px-5">
            <BrandMark dotColor={brandColors.onGradient} />
            <Text variant="title" color="onPrimary" maxFontSizeMultiplier={1.3} className="flex-1">
              ciranda
            </Text>
            <LanguageToggle />
          </View>
          <RingBackdrop />
          <View className="px-5 pt-5">
            <Text variant="display" role="heading" color="onPrimary" maxFontSizeMultiplier={1.4}>
              {t('welcome.title')}
            </Text>
            <Text color="onPrimary" className="mb-6 mt-2.5 opacity-90">
              {t('welcome.description')}
            </Text>
            <Touchable
              className="min-h-[52px] justify-center rounded-full bg-surface px-4 py-2"
              onPress={() => startFlow('/sign-in')}
            >
              <Text weight="bold" color="primary" className="text-center">
                {t('welcome.signIn')}
              </Text>
            </Touchable>
            <Touchable className="mt-1.5 min-h-11 justify-center" onPress={() => startFlow('/recovery')}>
              <Text variant="label" color="onPrimary" className="text-center">
                {t('welcome.recover')}
              </Text>
            </Touchable>
          </View>
        </ScrollView>
      </ThemeScope>
    </LinearGradient>
  );
}
