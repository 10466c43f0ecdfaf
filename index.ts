import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { handleBackgroundResponse } from './src/actions/reminders/handleBackgroundResponse';
import { App } from './src/App';
import { createNativeServices } from './src/native/createNativeServices';
import { registerNotificationTask } from './src/native/notificationTask';

const services = createNativeServices();

// App hides the splash screen once it has something to show.
void preventAutoHideAsync();

// Android runs this task with no screen mounted, so it must be defined at module scope.
registerNotificationTask((response) => handleBackgroundResponse(services, response));

registerRootComponent(() => createElement(App, { services }));
