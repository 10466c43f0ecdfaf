import type { ReactNode } from 'react';

export function MedicationDetailScreen(): ReactNode {
  return null;
}
