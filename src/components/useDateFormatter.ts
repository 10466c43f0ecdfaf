import { createDateFormatter, type DateFormatter, type Locale } from '../domain/time/dateFormatter';
import { useServices } from '../services/ServicesContext';

const formattersByLocale = new Map<string, DateFormatter>();

function getDateFormatter(locale: Locale): DateFormatter {
  const key = JSON.stringify(locale);
  const formatter = formattersByLocale.get(key) ?? createDateFormatter(locale);
  formattersByLocale.set(key, formatter);
  return formatter;
}

/** Returns the same instance for as long as the phone's locale stays the same. */
export function useDateFormatter(): DateFormatter {
  return getDateFormatter(useServices().device.getLocale());
}
