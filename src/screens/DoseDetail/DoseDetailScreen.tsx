import type { ReactNode } from 'react';

export function DoseDetailScreen(): ReactNode {
  return null;
}
