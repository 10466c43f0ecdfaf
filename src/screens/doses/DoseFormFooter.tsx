import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { getUserMessage } from '../../domain/errors';
import { SAVE_FAILED_MESSAGE } from './doseText';

interface DoseFormFooterProps {
  label: string;
  error: Error | null;
  isBusy: boolean;
  onPress: () => void;
}

export function DoseFormFooter({ error, ...buttonProps }: DoseFormFooterProps): ReactElement {
  return (
    <>
      {error && <Banner kind="error" text={getUserMessage(error, SAVE_FAILED_MESSAGE)} />}
      <Button {...buttonProps} />
    </>
  );
}
