import { render } from '@testing-library/react-native';
import { DialogProvider } from '../src/components/DialogProvider';
import { ToastProvider } from '../src/components/ToastProvider';
import { ServicesContext } from '../src/services/ServicesContext';
import { ThemeProvider } from '../src/theme/ThemeProvider';
import { FAKE_VIEWS } from './fakes/views';

export const COMPONENT_DEVICE = {
  getLocale: () => ({ regionCode: 'US', uses24HourClock: false, firstWeekday: 0 }),
  moveScreenReaderFocus: () => undefined,
};
const SERVICES = { device: COMPONENT_DEVICE, views: FAKE_VIEWS };

/** The providers that shared components need, without a database or a navigator. */
export function ComponentProviders({ children }) {
  return (
    <ServicesContext value={SERVICES}>
      <ThemeProvider>
        <ToastProvider>
          <DialogProvider>{children}</DialogProvider>
        </ToastProvider>
      </ThemeProvider>
    </ServicesContext>
  );
}

export function renderComponent(element) {
  return render(element, { wrapper: ComponentProviders });
}
