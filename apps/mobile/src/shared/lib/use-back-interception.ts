import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Calls `onBack` instead of leaving the route, for the header's button, Android's back button and
 * the iOS swipe. Other navigation, such as `replace` and `dismissTo`, goes ahead.
 */
export function useBackInterception(isEnabled: boolean, onBack: (resumeBack: () => void) => void): void {
  const navigation = useNavigation();

  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onBack(() => navigation.dispatch(action));
    else navigation.dispatch(action);
  });
}
