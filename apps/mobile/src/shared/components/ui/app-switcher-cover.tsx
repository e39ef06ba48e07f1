import { useEffect, useState } from 'react';
import { AppState, View } from 'react-native';

import { BrandMark } from './brand-mark';

/** Hides its siblings while the app is not in the foreground, which is when the system takes its preview. */
export function AppSwitcherCover() {
  const [isInForeground, setIsInForeground] = useState(true);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => setIsInForeground(state === 'active'));
    return () => subscription.remove();
  }, []);

  if (isInForeground) return null;
  return (
    <View testID="app-switcher-cover" className="absolute inset-0 items-center justify-center bg-background">
      <BrandMark size={96} />
    </View>
  );
}
