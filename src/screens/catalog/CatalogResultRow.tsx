import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import type { CatalogMatch } from '../../domain/catalog/catalogMatch';
import { formatStrength } from '../../domain/medication/quantity';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { createCatalogChoice, describeEntry, groupProducts, type CatalogChoice } from './catalogChoice';

interface CatalogResultRowProps {
  entry: CatalogMatch;
  isExpanded: boolean;
  onToggle: () => void;
  onChoose: (choice: CatalogChoice) => void;
}

/** A result that expands to its strengths. A result without products is chosen at once. */
export function CatalogResultRow({ entry, isExpanded, onToggle, onChoose }: CatalogResultRowProps): ReactElement {
  const { isLargeText } = useTheme();
  const description = describeEntry(entry);
  const chooseName = (): void => onChoose(createCatalogChoice(entry));
  const rowProps = { title: entry.name, subtitle: description, accessibilityLabel: `${entry.name}, ${description}` };
  if (entry.products.length === 0) return <ListRow {...rowProps} titleWeight="bold" onPress={chooseName} />;

  return (
    <View>
      <ListRow
        {...rowProps}
        titleWeight="bold"
        aria-expanded={isExpanded}
        trailing={!isLargeText && <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />}
        onPress={onToggle}
      />
      {isExpanded && (
        <View style={styles.strengths}>
          {groupProducts(entry).map(({ title, products }) => (
            <View key={title}>
              <Text variant="label">{title}</Text>
              <View style={styles.chips}>
                {products.map((product) => {
                  const label = product.strength === '' ? product.name : product.strength;
                  return (
                    <Chip
                      key={label}
                      label={formatStrength(label)}
                      accessibilityLabel={`${label}, ${title}`}
                      onPress={() => onChoose(createCatalogChoice(entry, product))}
                    />
                  );
                })}
              </View>
            </View>
          ))}
          <Button label="Another strength" variant="quiet" size="compact" onPress={chooseName} style={styles.other} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strengths: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  other: { alignSelf: 'flex-start', marginTop: -SPACING.sm },
});
