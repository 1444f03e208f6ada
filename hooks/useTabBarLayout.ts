import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 58;

/** The one source of the floating tab bar's position and of the space that content leaves it. */
export function useTabBarLayout() {
  const { bottom } = useSafeAreaInsets();
  const bottomOffset = Math.max(bottom, 6) + 6;
  return { bottomOffset, contentInset: bottomOffset + TAB_BAR_HEIGHT + 6 };
}
