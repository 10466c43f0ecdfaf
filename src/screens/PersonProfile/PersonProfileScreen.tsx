import type { ReactNode } from 'react';

export function PersonProfileScreen(): ReactNode {
  return null;
}
