import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';

/** The wrapper keeps the message at its content height, so that it stays above the keyboard. */
export function SearchMessage({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <View>
      <EmptyState illustration="search" title={title} text={text} isCompact />
    </View>
  );
}
