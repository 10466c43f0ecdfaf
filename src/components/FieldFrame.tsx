import { use, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { RADIUS, SPACING } from '../theme/layout';
import { ContainerContext, useControlFill } from './ContainerContext';
import { FieldError } from './FieldError';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

interface FieldFrameProps extends Omit<FieldProps, 'label'> {
  isActive?: boolean;
  children: ReactNode;
}

/** A field's box with its hint or error. In a `ListGroup` the field is a plain row. */
export function FieldFrame({ hint, error, isActive = false, style, children }: FieldFrameProps): ReactElement {
  const styles = useStyles();
  const isRow = use(ContainerContext) === 'listGroup';
  const backgroundColor = useControlFill();
  const boxStyle = [styles.box, { backgroundColor }, isActive && styles.active, error !== undefined && styles.invalid];
  return (
    <View style={style}>
      <View style={!isRow && boxStyle}>{children}</View>
      {(error ?? hint) !== undefined && (
        <View style={isRow ? styles.rowMessage : styles.boxMessage}>
          {error === undefined ? <Text variant="secondary">{hint}</Text> : <FieldError message={error} />}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: { borderRadius: RADIUS.button, borderWidth: 1.5, borderColor: 'transparent' },
  active: { borderColor: colors.primary },
  invalid: { borderColor: colors.missed },
  boxMessage: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.xs },
  rowMessage: { marginTop: -SPACING.xs, paddingBottom: SPACING.md, paddingHorizontal: SPACING.lg },
}));
