import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type Layers = ReadonlyMap<string, ReactNode>;

export const SetLayersContext = createContext<(update: (layers: Layers) => Layers) => void>(() => {
  throw new Error('Overlay must be rendered inside DialogProvider');
});

/**
 * Draws overlays above `children`, in the order in which they opened. They are plain views,
 * because iOS presents only one of several sibling native modals.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [layers, setLayers] = useState<Layers>(new Map());

  return (
    <SetLayersContext value={setLayers}>
      <View aria-hidden={layers.size > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {[...layers].map(([id, layer], index) => (
        <View
          key={id}
          aria-hidden={index < layers.size - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {layer}
        </View>
      ))}
    </SetLayersContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
