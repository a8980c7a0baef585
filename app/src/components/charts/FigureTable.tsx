import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Muted } from '../Text';

export interface TableRow {
  name: string;
  /** Such as "Estimated". */
  note?: string;
  cells: string[];
  onPress: () => void;
}

export interface TableData {
  /** One for the names, then one for each cell. */
  columns: string[];
  rows: TableRow[];
}

const CHARACTER_WIDTH = 8.5;
const CELL_GAP = 8;
const LONGEST_HEADING = 12;

/** A chart's figures as text. A row's name is a button that reads out the whole row. */
export function FigureTable({ label, columns, rows }: TableData & { label: string }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const sizes = columns.map((heading, column): ViewStyle => {
    const lengths = rows.map(({ name, note = '', cells }) =>
      column === 0 ? Math.max(name.length, note.length * 0.8) : (cells[column - 1]?.length ?? 0),
    );
    const length = Math.max(Math.min(heading.length, LONGEST_HEADING), ...lengths);
    return { flexGrow: 1, width: length * CHARACTER_WIDTH * fontScale + CELL_GAP };
  });
  const spoken = ({ name, note, cells }: TableRow): string =>
    [name, ...cells.map((cell, index) => `${columns[index + 1]}: ${cell}`), ...(note ? [note] : [])].join(', ');

  return (
    <ScrollView horizontal contentContainerClassName="grow">
      <View role="table" aria-label={label} className="grow">
        <View role="row" className="flex-row items-end pb-2">
          {columns.map((heading, column) => (
            <View key={column} role="columnheader" style={sizes[column]}>
              <Muted className={cn('text-xs font-semibold', column > 0 && 'text-right')}>{heading}</Muted>
            </View>
          ))}
        </View>
        {rows.map((row, position) => (
          <View key={position} role="row" className="flex-row items-center border-t border-separator">
            <View role="rowheader" style={sizes[0]}>
              <Pressable
                role="button"
                aria-label={spoken(row)}
                onPress={row.onPress}
                className="min-h-11 justify-center active:opacity-60"
              >
                <Muted tone="link" className="font-medium">
                  {row.name}
                </Muted>
                {row.note ? <Muted className="text-xs">{row.note}</Muted> : null}
              </Pressable>
            </View>
            {row.cells.map((cell, index) => (
              <View key={index} role="cell" style={sizes[index + 1]}>
                <Muted tone="normal" className="text-right">
                  {cell}
                </Muted>
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
