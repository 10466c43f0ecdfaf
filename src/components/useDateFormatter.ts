import { createDateFormatter, type DateFormatter } from '../domain/time/dateFormatter';
import type { Device } from '../services/device';
import { useServices } from '../services/ServicesContext';

const formattersByDevice = new WeakMap<Device, DateFormatter>();

/** Reading the locale is a native call, and the locale can only change while the app is in the background. */
function getDateFormatter(device: Device): DateFormatter {
  const cachedFormatter = formattersByDevice.get(device);
  if (cachedFormatter !== undefined) return cachedFormatter;

  const formatter = createDateFormatter(device.getLocale());
  formattersByDevice.set(device, formatter);
  const unsubscribe = device.subscribeToForeground(() => {
    formattersByDevice.delete(device);
    unsubscribe();
  });
  return formatter;
}

/** Returns the same instance until the app leaves or enters the foreground. */
export function useDateFormatter(): DateFormatter {
  return getDateFormatter(useServices().device);
}
