import type { ReactNode } from 'react';

export function LabelScanScreen(): ReactNode {
  return null;
}
