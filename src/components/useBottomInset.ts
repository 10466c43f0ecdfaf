import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the height of the system area under the screen, which is 0 when the tab bar covers that area. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(TabBarLayoutContext) === undefined ? bottom : 0;
}
