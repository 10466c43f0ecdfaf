import Pencil from 'lucide-react-native/icons/pencil';
import ScanText from 'lucide-react-native/icons/scan-text';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { PersonAvatar } from '../../components/PersonAvatar';
import { StackScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { RootScreenProps } from '../../navigation/routes';
import { usePeople } from '../../queries/usePeople';
import { SPACING } from '../../theme/layout';
import { Footnote } from '../forms/Footnote';

const ENTRY_METHODS = [
  { routeName: 'LabelScan', icon: ScanText, title: 'Scan label', text: 'Fill it in from a photo.' },
  { routeName: 'CatalogSearch', icon: Search, title: 'Search catalog', text: 'Look it up by name.' },
  { routeName: 'MedicationEdit', icon: Pencil, title: 'Enter manually', text: 'Type the details yourself.' },
] as const;

export function AddMedicationScreen({ navigation, route }: RootScreenProps<'AddMedication'>): ReactElement {
  const { personId } = route.params;
  const person = usePeople().data?.find(({ id }) => id === personId);

  return (
    <StackScreen title="Add medication" onBack={() => navigation.goBack()}>
      {person && (
        <View style={styles.person}>
          <PersonAvatar person={person} size={64} />
          <Text variant="heading" align="center">
            For {person.name}
          </Text>
        </View>
      )}
      <ListGroup>
        {ENTRY_METHODS.map(({ routeName, icon, title, text }) => (
          <ListRow
            key={routeName}
            title={title}
            titleWeight="bold"
            subtitle={text}
            leading={<IconTile icon={icon} size={48} />}
            onPress={() => navigation.navigate(routeName, { personId })}
          />
        ))}
      </ListGroup>
      <Footnote text="You check everything before it’s saved." />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  person: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.lg },
});
