import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { AboutScreen } from '../screens/About/AboutScreen';
import { AddMedicationScreen } from '../screens/AddMedication/AddMedicationScreen';
import { AsNeededDoseScreen } from '../screens/AsNeededDose/AsNeededDoseScreen';
import { BackupScreen } from '../screens/Backup/BackupScreen';
import { CatalogSearchScreen } from '../screens/CatalogSearch/CatalogSearchScreen';
import { DoseDetailScreen } from '../screens/DoseDetail/DoseDetailScreen';
import { LabelScanScreen } from '../screens/LabelScan/LabelScanScreen';
import { MedicationDetailScreen } from '../screens/MedicationDetail/MedicationDetailScreen';
import { MedicationEditScreen } from '../screens/MedicationEdit/MedicationEditScreen';
import { PersonEditScreen } from '../screens/PersonEdit/PersonEditScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewer/PhotoViewerScreen';
import { ReminderCheckScreen } from '../screens/ReminderCheck/ReminderCheckScreen';
import { ReportPreviewScreen } from '../screens/ReportPreview/ReportPreviewScreen';
import { RestoreScreen } from '../screens/Restore/RestoreScreen';
import { WelcomeScreen } from '../screens/Welcome/WelcomeScreen';
import { useNavigationTheme } from '../theme/useNavigationTheme';
import type { RootStackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator({ hasAcceptedDisclaimer }: { hasAcceptedDisclaimer: boolean }): ReactElement {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {hasAcceptedDisclaimer ? (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="DoseDetail" component={DoseDetailScreen} />
            <Stack.Screen name="AsNeededDose" component={AsNeededDoseScreen} />
            <Stack.Screen name="PersonEdit" component={PersonEditScreen} />
            <Stack.Screen name="AddMedication" component={AddMedicationScreen} />
            <Stack.Screen name="CatalogSearch" component={CatalogSearchScreen} />
            <Stack.Screen name="LabelScan" component={LabelScanScreen} />
            <Stack.Screen name="MedicationEdit" component={MedicationEditScreen} />
            <Stack.Screen name="MedicationDetail" component={MedicationDetailScreen} />
            <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
            <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
            <Stack.Screen name="ReminderCheck" component={ReminderCheckScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
          </Stack.Group>
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
        <Stack.Screen name="Restore" component={RestoreScreen} navigationKey={String(hasAcceptedDisclaimer)} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
