import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Person } from '../domain/person/person';
import { SCREEN_MARGIN, SPACING } from '../theme/layout';
import { Chip } from './Chip';
import { PersonAvatar } from './PersonAvatar';

interface PersonFilterProps {
  people: readonly Pick<Person, 'id' | 'name' | 'color'>[];
  /** Null selects "All". */
  selectedId: string | null;
  onSelect: (personId: string) => void;
  /** Adds the "All" chip. */
  onSelectAll?: () => void;
}

interface PersonChipProps extends Pick<PersonFilterProps, 'onSelect'> {
  person: PersonFilterProps['people'][number];
  isSelected: boolean;
}

const PersonChip = memo(function PersonChip({ person, isSelected, onSelect }: PersonChipProps): ReactElement {
  return (
    <Chip
      role="radio"
      label={person.name}
      leading={<PersonAvatar person={person} size={26} />}
      isSelected={isSelected}
      onPress={() => onSelect(person.id)}
    />
  );
});

/** Scrolls sideways from edge to edge. Its parent has the screen margin. */
export const PersonFilter = memo(function PersonFilter({
  people,
  selectedId,
  onSelect,
  onSelectAll,
}: PersonFilterProps): ReactElement {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroll}>
      <View role="radiogroup" aria-label="Person" style={styles.row}>
        {onSelectAll && <Chip role="radio" label="All" isSelected={selectedId === null} onPress={onSelectAll} />}
        {people.map((person) => (
          <PersonChip key={person.id} person={person} isSelected={person.id === selectedId} onSelect={onSelect} />
        ))}
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  row: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
