import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import { MINUTE_MS } from '../domain/time/instant';
import type { Clock } from '../services/clock';

function subscribeToTicks(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    timer = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }

  function handleTick(): void {
    clearTimeout(timer);
    scheduleTick();
    listener();
  }

  scheduleTick();
  // Timers are suspended in the background, where the user can also change the system time.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') handleTick();
  });

  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

export const clock: Clock = {
  getNow: () => Date.now(),
  // expo-localization types the zone as nullable for the web only.
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  subscribe: subscribeToTicks,
};
