import { useNavigation, type ParamListBase } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useServices } from '../services/ServicesContext';

/** Builds the catalog's index once the screen's opening transition has ended. */
export function useCatalogPreload(): void {
  const { catalog } = useServices();
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();

  useEffect(
    () =>
      navigation.addListener('transitionEnd', ({ data }) => {
        // The first use of the catalog loads again and reports the failure.
        if (!data.closing) catalog.loadIndex().catch(() => undefined);
      }),
    [catalog, navigation],
  );
}
