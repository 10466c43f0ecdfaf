import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DialogProvider } from '../src/components/DialogProvider';
import { ToastProvider } from '../src/components/ToastProvider';
import { listMedications } from '../src/database/medicationRepository';
import { createQueryClient } from '../src/queries/queryClient';
import { MedicationEditScreen } from '../src/screens/MedicationEdit/MedicationEditScreen';
import { PhotoViewerScreen } from '../src/screens/PhotoViewer/PhotoViewerScreen';
import { ServicesContext } from '../src/services/ServicesContext';
import { addMedication, addPerson } from './builders';
import { FAKE_VIEWS } from './fakes/views';
import { createPhoneServices } from './renderApp';
import { press, waitUntilIdle } from './screenActions';

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

/**
 * Opens the medication editor for Mom, above an empty screen. `stored` adds the medication to edit, and `other`
 * another one of hers; the remaining options are those of `createTestServices`.
 */
export async function renderEditor({ stored, other, prefill, prepare, ...serviceOptions } = {}) {
  const services = createPhoneServices(serviceOptions);
  await services.notifications.requestPermission();
  await services.notifications.requestExactAlarms();
  const personId = await addPerson(services);
  await prepare?.(services);
  if (other) await addMedication(services, personId, other);
  const medicationId = stored && (await addMedication(services, personId, stored)).id;

  const navigation = createNavigationContainerRef();
  render(
    <GestureHandlerRootView>
      <ServicesContext value={{ ...services, views: FAKE_VIEWS }}>
        <QueryClientProvider client={createQueryClient()}>
          <ToastProvider>
            <DialogProvider>
              <NavigationContainer ref={navigation}>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="Tabs" component={EmptyScreen} />
                  <Stack.Screen name="MedicationEdit" component={MedicationEditScreen} />
                  <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
                </Stack.Navigator>
              </NavigationContainer>
            </DialogProvider>
          </ToastProvider>
        </QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  await act(async () => navigation.navigate('MedicationEdit', { personId, medicationId, prefill }));
  await screen.findByLabelText('Name');

  async function pressAndWait(name, role) {
    await press(name, role);
    await waitUntilIdle(services);
  }

  const getMedication = async () => (await services.database.read(listMedications))[0];

  return {
    services,
    pressAndWait,
    getMedication,
    /** Does what a swipe back and Android's back button do. */
    goBack: () => act(async () => navigation.goBack()),
    isOpen: () => navigation.getCurrentRoute().name === 'MedicationEdit',
    /** Presses Save and returns Mom's first stored medication, if she has one. */
    async save() {
      await pressAndWait('Save');
      return getMedication();
    },
  };
}

export async function chooseOption(label, option) {
  await press(new RegExp(`^${label},`));
  await press(new RegExp(`^${option}`), 'radio');
}

export async function chooseOtherKind(kind) {
  await press('Other', 'radio');
  await press(new RegExp(`^${kind},`));
}
