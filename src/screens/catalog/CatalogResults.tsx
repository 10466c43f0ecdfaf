import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../components/Card';
import { Text } from '../../components/Text';
import type { CatalogMatch } from '../../domain/catalog/catalogMatch';
import { SPACING } from '../../theme/layout';
import type { CatalogChoice } from './catalogChoice';
import { CatalogResultRow } from './CatalogResultRow';

interface CatalogResultsProps {
  term: string;
  matches: readonly CatalogMatch[];
  onChoose: (choice: CatalogChoice) => void;
}

/** Lists matches with none preselected. Spelling corrections are set apart, because similar names are other drugs. */
export function CatalogResults({ term, matches, onChoose }: CatalogResultsProps): ReactElement {
  const [expandedKey, setExpandedKey] = useState<string | null>(null);
  const directMatches = matches.filter(({ isCorrection }) => !isCorrection);
  const corrections = matches.filter(({ isCorrection }) => isCorrection);

  function renderRow(match: CatalogMatch): ReactElement {
    const key = `${match.catalogId} ${match.name}`;
    return (
      <CatalogResultRow
        key={key}
        entry={match}
        isExpanded={key === expandedKey}
        onToggle={() => setExpandedKey(key === expandedKey ? null : key)}
        onChoose={onChoose}
      />
    );
  }

  return (
    <View style={styles.results}>
      {directMatches.length > 0 && <ListGroup>{directMatches.map(renderRow)}</ListGroup>}
      {corrections.length > 0 && (
        <>
          <Text variant="secondary" style={styles.caption}>
            {`Closest matches for “${term}”. Check the spelling on the label.`}
          </Text>
          <ListGroup>{corrections.map(renderRow)}</ListGroup>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ results: { gap: SPACING.sm }, caption: { paddingHorizontal: SPACING.xs } });
