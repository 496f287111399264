import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

/** Adds, replaces or, for `null`, removes the layer with `layerId`. */
type SetLayer = (layerId: string, element: ReactElement | null) => void;

const SheetHostContext = createContext<SetLayer | null>(null);

/**
 * Renders open sheets above `children`, and hides all but the top layer from screen readers.
 * A sheet's content reads its contexts from here, so every app-wide provider must be an ancestor.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [layersById, setLayersById] = useState<ReadonlyMap<string, ReactElement>>(new Map());
  const setLayer = useCallback<SetLayer>((layerId, element) => {
    setLayersById((previousLayers) => {
      const nextLayers = new Map(previousLayers);
      if (element) nextLayers.set(layerId, element);
      else nextLayers.delete(layerId);
      return nextLayers;
    });
  }, []);

  return (
    <SheetHostContext value={setLayer}>
      <View style={styles.host}>
        <View aria-hidden={layersById.size > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
        {Array.from(layersById, ([layerId, element], layerIndex) => (
          <View key={layerId} aria-hidden={layerIndex < layersById.size - 1} style={StyleSheet.absoluteFill}>
            {element}
          </View>
        ))}
      </View>
    </SheetHostContext>
  );
}

/** Renders `children` in the `SheetHost` for as long as it is mounted. */
export function SheetPortal({ children }: { children: ReactElement }): null {
  const setLayer = useContext(SheetHostContext);
  if (!setLayer) throw new Error('SheetPortal requires a SheetHost ancestor');
  const layerId = useId();
  // A layout effect updates the host before the next paint, so a controlled input keeps its cursor.
  useLayoutEffect(() => setLayer(layerId, children), [setLayer, layerId, children]);
  useLayoutEffect(() => () => setLayer(layerId, null), [setLayer, layerId]);
  return null;
}

const styles = StyleSheet.create({
  host: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
