import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { useCSSVariable, useUniwind } from 'uniwind';
import { COLOR_VARIABLES, UTILITY_VARIABLES, type Palette } from './palette';

const PaletteContext = createContext<Palette | null>(null);

function useColors<Name extends string>(variables: Record<Name, string>): Record<Name, string> {
  const values = useCSSVariable(Object.values<string>(variables));
  return useMemo(
    () =>
      Object.fromEntries(Object.keys(variables).map((name, index) => [name, values[index]])) as Record<Name, string>,
    [variables, values],
  );
}

/** Reads the colours once for the whole app, since a browser recomputes its styles at each read. */
export function PaletteProvider({ children }: { children: ReactNode }): ReactElement {
  const scheme = useUniwind().theme;
  const colors = useColors(COLOR_VARIABLES);
  const utility = useColors(UTILITY_VARIABLES);
  const palette = useMemo(() => ({ ...colors, scheme, utility }), [colors, scheme, utility]);
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

export const usePalette = (): Palette => use(PaletteContext)!;
