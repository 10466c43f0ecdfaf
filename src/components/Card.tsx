import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { RADIUS, SHADOWS, SPACING } from '../theme/layout';
import { ContainerContext } from './ContainerContext';

export function Card({ style, children, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.card, style]} {...viewProps}>
      <ContainerContext value="card">{children}</ContainerContext>
    </View>
  );
}

interface ListGroupProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card without padding that draws a divider between its children. */
export function ListGroup({ style, children }: ListGroupProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.surface, styles.group, style]}>
      <ContainerContext value="listGroup">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </ContainerContext>
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles(({ colors }) => ({
  surface: { backgroundColor: colors.surface, borderRadius: RADIUS.card, boxShadow: SHADOWS.card },
  card: { padding: SPACING.lg, gap: SPACING.md },
  group: { overflow: 'hidden' },
  divider: { height: 1, marginLeft: SPACING.lg, backgroundColor: colors.border },
}));
