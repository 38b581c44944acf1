import { useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { SheetLayer, type SheetLayerProps } from './SheetLayer';

type HostedSheet = Omit<SheetLayerProps, 'covered'>;

/** In the order in which they opened. */
const useOpenSheets = create(() => ({ sheets: new Map<string, HostedSheet>() }));

function changeSheets(change: (sheets: Map<string, HostedSheet>) => void): void {
  const sheets = new Map(useOpenSheets.getState().sheets);
  change(sheets);
  useOpenSheets.setState({ sheets });
}

/** Has the host draw a sheet for as long as the caller is mounted. */
export function useHostedSheet(sheet: HostedSheet): void {
  const id = useId();
  useLayoutEffect(() => changeSheets((sheets) => sheets.set(id, sheet)), [id, sheet]);
  useLayoutEffect(() => () => changeSheets((sheets) => sheets.delete(id)), [id]);
}

/** Draws every open sheet above the app, which screen readers then pass over. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const sheets = [...useOpenSheets((state) => state.sheets)];
  const isCovered = sheets.length > 0 && Platform.OS !== 'web';
  return (
    <>
      {/* Flattening it and undoing that would move every screen to another native parent. */}
      <View collapsable={false} aria-hidden={isCovered || undefined} style={styles.app}>
        {children}
      </View>
      {sheets.map(([id, sheet], index) => (
        <SheetLayer key={id} {...sheet} covered={index < sheets.length - 1} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ app: { flex: 1, width: '100%', alignItems: 'center' } });
