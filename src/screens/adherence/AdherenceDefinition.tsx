import type { ReactElement } from 'react';
import { Text } from '../../components/Text';
import { ADHERENCE_DEFINITION } from '../../domain/report/adherence';

export function AdherenceDefinition(): ReactElement {
  return (
    <Text variant="label" weight="regular">
      {ADHERENCE_DEFINITION}
    </Text>
  );
}
