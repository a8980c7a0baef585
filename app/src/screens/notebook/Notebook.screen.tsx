import { noteSearch, sortNotes, type Note } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SearchBox } from '@/components/fields/SearchBox';
import { LongList } from '@/components/LongList';
import { useSyncRefreshControl } from '@/components/sync/useSyncRefreshControl';
import { COLUMN } from '@/layouts/column';
import { TabLayout } from '@/layouts/Tab.layout';
import { useToday } from '@/lib/today';
import { useRows } from '@/stores/shown-rows';
import { ON_ACCENT } from '@/theme/palette';
import { NoteCard } from './components/NoteCard';

// A new or newly found note belongs in view at the top, not above what was showing.
const FOLLOW_THE_TOP = { disabled: true };
// As on a phone. A browser's default is twice this, and each key of a search redraws every card beyond the edge.
const DRAWN_BEYOND_THE_EDGE = 250;

interface NoteListProps {
  notes: readonly Note[];
  query: string;
  setQuery: (query: string) => void;
}

function NoteList({ notes, query, setQuery }: NoteListProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const refreshControl = useSyncRefreshControl();
  const list = useRef<FlashListRef<Note>>(null);
  const search = useMemo(() => noteSearch(sortNotes(notes)), [notes]);
  const found = useMemo(() => search(query), [search, query]);

  function changeQuery(text: string): void {
    setQuery(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <View style={[COLUMN, { paddingBottom: 8 }]}>
        <SearchBox label={t('notebook.search')} value={query} onChange={changeQuery} />
      </View>
      <LongList
        ref={list}
        data={found}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <NoteCard note={item} today={today} />}
        ListEmptyComponent={
          <EmptyState icon={SearchX} title={t('notebook.noMatch.title')} text={t('notebook.noMatch.text')} />
        }
        contentContainerStyle={{ ...COLUMN, paddingTop: 8 }}
        drawDistance={DRAWN_BEYOND_THE_EDGE}
        maintainVisibleContentPosition={FOLLOW_THE_TOP}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      />
    </>
  );
}

export function NotebookScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notes = useRows((rows) => rows.notes);
  const [query, setQuery] = useState('');

  function addNote(): void {
    // A search that was left on would hide the new note.
    setQuery('');
    navigation.navigate('NoteEditor');
  }

  const add = { icon: Plus, label: t('notebook.add'), onPress: addNote };
  const isEmpty = notes.length === 0;
  return (
    <TabLayout
      title={t('common.tabs.Notebook')}
      actions={!isEmpty && <IconButton {...add} color={ON_ACCENT} className="bg-accent" />}
      scrolls={isEmpty}
    >
      {isEmpty ? (
        <EmptyState icon={NotebookPen} title={t('notebook.empty.title')} text={t('notebook.empty.text')}>
          <Button {...add} />
        </EmptyState>
      ) : (
        <NoteList notes={notes} query={query} setQuery={setQuery} />
      )}
    </TabLayout>
  );
}
