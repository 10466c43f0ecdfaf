import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Button } from '../../components/Button';
import { SCREEN_CONTENT_STYLE, StackScreen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useBottomInset } from '../../components/useBottomInset';
import type { MedicationPrefill } from '../../domain/medication/prefill';
import type { RootScreenProps } from '../../navigation/routes';
import { useCatalogPreload } from '../../queries/useCatalogPreload';
import { useCatalogSearch } from '../../queries/useCatalogSearch';
import { SCREEN_MARGIN, SPACING } from '../../theme/layout';
import { SearchOutcome } from './SearchOutcome';

export function CatalogSearchScreen({ navigation, route }: RootScreenProps<'CatalogSearch'>): ReactElement {
  const { personId } = route.params;
  const [text, setText] = useState('');
  const search = useCatalogSearch(text);
  const paddingBottom = useBottomInset() + SPACING.xl;
  const typedName = text.trim();
  const hasMatches = search.status === 'success' && search.matches.length > 0;
  useCatalogPreload();

  function openEditor(details: MedicationPrefill['details']): void {
    navigation.navigate('MedicationEdit', { personId, prefill: { details } });
  }

  return (
    <StackScreen title="Search catalog" onBack={() => navigation.goBack()} isScrollable={false}>
      <View style={styles.field}>
        <SearchField label="Medication name" placeholder="Medication" value={text} onChangeText={setText} autoFocus />
      </View>
      <KeyboardAwareScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
        <View style={[SCREEN_CONTENT_STYLE, { paddingBottom }]}>
          <SearchOutcome search={search} onChoose={openEditor} />
          <Button
            label={typedName === '' ? 'Enter manually' : `Enter “${typedName}” manually`}
            icon={Pencil}
            variant={hasMatches ? 'quiet' : 'tinted'}
            size="compact"
            onPress={() => openEditor({ name: typedName })}
            style={hasMatches ? styles.link : styles.button}
          />
        </View>
      </KeyboardAwareScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  link: { alignSelf: 'flex-start', marginTop: -SPACING.sm },
  button: { alignSelf: 'center', paddingHorizontal: SPACING.lg },
});
