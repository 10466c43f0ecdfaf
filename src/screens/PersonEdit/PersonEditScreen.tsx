import type { ReactNode } from 'react';

export function PersonEditScreen(): ReactNode {
  return null;
}
