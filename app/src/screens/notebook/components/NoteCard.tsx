import { localDay, summariseNote, yearOf, type Day, type Note, type Timestamp } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { UnsyncedMark } from '@/components/sync/UnsyncedMark';
import { Muted, Strong } from '@/components/Text';
import { formatMoment } from '@/lib/format';
import { usePhotos } from '@/stores/photos';

function DueBadge({ dueAt, reminderOn, today }: { dueAt: Timestamp; reminderOn: boolean; today: Day }): ReactElement {
  const { t } = useTranslation();
  const due = new Date(dueAt);
  const year = due.getFullYear() === yearOf(today) ? undefined : 'numeric';
  const when = formatMoment(due, { day: 'numeric', month: 'short', year, hour: 'numeric', minute: '2-digit' });
  return localDay(due) < today ? (
    <Badge tone="danger" icon={CalendarClock} label={t('notebook.overdue', { when })} />
  ) : (
    <Badge tone="link" icon={reminderOn ? Bell : CalendarClock} label={t('notebook.due', { when })} />
  );
}

export const NoteCard = memo(function NoteCard({ note, today }: { note: Note; today: Day }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, dueAt, reminderOn, done } = note;
  const photos = usePhotos()(id);
  const { headline, excerpt } = summariseNote(note);
  return (
    <View className="mb-3 rounded-3xl bg-surface">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('NoteEditor', { noteId: id })}
        className="gap-1 p-4 active:opacity-60"
      >
        <View className="flex-row items-center gap-3">
          <Strong tone={done ? 'muted' : 'normal'} numberOfLines={2} className="flex-1">
            {headline || t('notebook.untitled')}
          </Strong>
          <UnsyncedMark table="note" id={id} />
        </View>
        {excerpt !== '' && <Muted numberOfLines={2}>{excerpt}</Muted>}
        {(done || dueAt !== null || note.isOtherVersion) && (
          <View className="mt-1 flex-row flex-wrap gap-2">
            {note.isOtherVersion && <Badge tone="warning" label={t('sync.otherVersion')} />}
            {done && <Badge tone="success" icon={Check} label={t('notebook.done')} />}
            {!done && dueAt !== null && <DueBadge dueAt={dueAt} reminderOn={reminderOn} today={today} />}
          </View>
        )}
      </Pressable>
      <PhotoStrip photos={photos} most={4} className="px-4 pb-4" />
    </View>
  );
});
