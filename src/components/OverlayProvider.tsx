import {
  createContext,
  use,
  useCallback,
  useId,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

type SetLayer = (id: string, content: ReactElement | null) => void;

const OverlayContext = createContext<SetLayer | null>(null);

/**
 * Draws sheets and dialogs above `children`, newest on top, and hides what they cover from screen readers. It replaces
 * `Modal`, of which iOS presents only one at a time and which would cover the app lock.
 */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [layers, setLayers] = useState<ReadonlyMap<string, ReactElement>>(new Map());
  const setLayer = useCallback<SetLayer>((id, content) => {
    setLayers((previousLayers) => {
      const nextLayers = new Map(previousLayers);
      if (content === null) nextLayers.delete(id);
      else nextLayers.set(id, content);
      return nextLayers;
    });
  }, []);

  return (
    <OverlayContext value={setLayer}>
      <View aria-hidden={layers.size > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {[...layers].map(([id, content], index) => (
        <View key={id} aria-hidden={index < layers.size - 1} collapsable={false} style={StyleSheet.absoluteFill}>
          {content}
        </View>
      ))}
    </OverlayContext>
  );
}

/** Renders `children` in the `OverlayProvider`, so they read only the contexts above that provider. */
export function Overlay({ children }: { children: ReactElement }): null {
  const setLayer = use(OverlayContext);
  if (setLayer === null) throw new Error('Overlay requires an OverlayProvider');
  const id = useId();
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useLayoutEffect(() => setLayer(id, children), [setLayer, id, children]);
  useLayoutEffect(() => () => setLayer(id, null), [setLayer, id]);
  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
