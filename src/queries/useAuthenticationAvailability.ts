import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../services/ServicesContext';

/** Returns false when the phone is known to have no passcode. Checks again on each return to the foreground. */
export function useAuthenticationAvailability(): boolean {
  const { authenticator, device } = useServices();
  const { data, refetch } = useQuery({ queryKey: ['isAuthenticationAvailable'], queryFn: authenticator.isAvailable });
  useEffect(() => device.subscribeToForeground(() => void refetch()), [device, refetch]);
  return data ?? true;
}
