import type { ReactNode } from 'react';

export function AsNeededDoseScreen(): ReactNode {
  return null;
}
