import type { ReactNode } from 'react';

export function AddMedicationScreen(): ReactNode {
  return null;
}
