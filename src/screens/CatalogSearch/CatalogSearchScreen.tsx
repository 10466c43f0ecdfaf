import type { ReactNode } from 'react';

export function CatalogSearchScreen(): ReactNode {
  return null;
}
