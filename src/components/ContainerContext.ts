import { createContext, use } from 'react';
import { useTheme } from '../theme/theme';

/** What a control lies on, from which it chooses a fill that stands out. */
export const ContainerContext = createContext<'background' | 'card' | 'listGroup'>('background');

export function useControlFill(): string {
  const { colors } = useTheme();
  return use(ContainerContext) === 'background' ? colors.surface : colors.surfaceMuted;
}
