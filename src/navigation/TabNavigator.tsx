import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ScanRecovery } from '../screens/LabelScan/ScanRecovery';
import { DraftRecovery } from '../screens/MedicationEdit/DraftRecovery';
import { PeopleScreen } from '../screens/People/PeopleScreen';
import { PersonProfileScreen } from '../screens/PersonProfile/PersonProfileScreen';
import { ReminderEffects } from '../screens/reminders/ReminderEffects';
import { ReportsScreen } from '../screens/Reports/ReportsScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TodayScreen } from '../screens/Today/TodayScreen';
import type { PeopleStackParams, TabParams } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();
const PeopleStack = createNativeStackNavigator<PeopleStackParams>();

function PeopleNavigator(): ReactElement {
  return (
    <PeopleStack.Navigator screenOptions={{ headerShown: false }}>
      <PeopleStack.Screen name="PeopleList" component={PeopleScreen} />
      <PeopleStack.Screen name="PersonProfile" component={PersonProfileScreen} />
    </PeopleStack.Navigator>
  );
}

export function TabNavigator(): ReactElement {
  return (
    <>
      <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        <Tab.Screen name="Today" component={TodayScreen} />
        <Tab.Screen name="People" component={PeopleNavigator} />
        <Tab.Screen name="Reports" component={ReportsScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
      <ReminderEffects />
      <DraftRecovery />
      <ScanRecovery />
    </>
  );
}
