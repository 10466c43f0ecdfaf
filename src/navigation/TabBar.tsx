import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FileText from 'lucide-react-native/icons/file-text';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStyles } from '../theme/createStyles';
import { SPACING } from '../theme/layout';
import type { TabParams } from './routes';

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Today: CalendarCheck,
  People: Users,
  Reports: FileText,
  Settings,
};

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  routeKey: string;
  name: string;
  isSelected: boolean;
}

const TabButton = memo(function TabButton({ navigation, routeKey, name, isSelected }: TabButtonProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textSecondary';
  function selectTab(): void {
    const event = navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(name);
  }
  return (
    <Touchable role="tab" aria-label={name} aria-selected={isSelected} onPress={selectTab} style={styles.tab}>
      <Icon icon={TAB_ICONS[name as keyof TabParams]} size={24} color={color} strokeWidth={isSelected ? 2.3 : 1.9} />
      <Text variant="label" color={color} weight={isSelected ? 'bold' : 'semibold'} maxScale={1.3}>
        {name}
      </Text>
    </Touchable>
  );
});

/** Unlike the default bar, which has a fixed height and 10-point labels, this one grows with the text size. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => (
        <TabButton key={key} navigation={navigation} routeKey={key} name={name} isSelected={index === state.index} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
}));
