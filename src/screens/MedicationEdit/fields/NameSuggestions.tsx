import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import type { EditorValues } from '../../../domain/editor/editorValues';
import { useCatalogSearch } from '../../../queries/useCatalogSearch';
import { createStyles } from '../../../theme/createStyles';
import { SPACING } from '../../../theme/layout';
import type { CatalogChoice } from '../../catalog/catalogChoice';
import { CatalogResults } from '../../catalog/CatalogResults';

const MAX_SUGGESTION_COUNT = 3;

interface NameSuggestionsProps {
  onChoose: (choice: CatalogChoice) => void;
  onHide: () => void;
}

/** Renders nothing when the catalog has no match or is unavailable, since a typed name is enough. */
export function NameSuggestions({ onChoose, onHide }: NameSuggestionsProps): ReactElement | null {
  const styles = useStyles();
  const search = useCatalogSearch(useWatch<EditorValues, 'name'>({ name: 'name' }));
  if (search.status !== 'success' || search.matches.length === 0) return null;
  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <Text variant="label">Suggestions</Text>
        <Button label="Hide" accessibilityLabel="Hide suggestions" variant="quiet" size="compact" onPress={onHide} />
      </View>
      <CatalogResults term={search.term} matches={search.matches.slice(0, MAX_SUGGESTION_COUNT)} onChoose={onChoose} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm, backgroundColor: colors.surfaceMuted },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -SPACING.xs,
    paddingLeft: SPACING.sm,
  },
}));
