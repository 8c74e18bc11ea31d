import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { millisecondsInDay } from 'date-fns/constants';
import History from 'lucide-react-native/icons/history';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useMemo, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Gradient } from '@/components/Gradient';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { usePalette } from '@/components/theme/ThemeScope';
import { createAnnotation, type AnnotationFields } from '@/features/annotations/annotationRecords';
import { formatQuote } from '@/features/annotations/formatQuote';
import { NoteSheet } from '@/features/annotations/NoteSheet';
import { openPassage } from '@/features/annotations/openPassage';
import { useToday } from '@/features/stats/useToday';
import { useAccount } from '@/storage/AccountContext';
import { useRecord } from '@/storage/hooks';
import { useRecordsWhileFocused } from '@/storage/useRecordsWhileFocused';

import { RESURFACED_QUESTION } from './questions';
import { selectResurfaced } from './selectResurfaced';

/** One older quote or note a day. A thought on it is a new note on the same passage. */
export function ResurfacedCard() {
  const account = useAccount();
  const palette = usePalette();
  const annotations = useRecordsWhileFocused(account.storage.annotations);
  const dayNumber = useToday();
  const resurfaced = useMemo(
    () => selectResurfaced(annotations, dayNumber),
    [annotations, dayNumber],
  );
  const book = useRecord(account.storage.books, resurfaced?.bookId);
  const [editedThought, setEditedThought] = useState<AnnotationFields | null>(null);
  if (!resurfaced || !book) return null;

  const now = account.services.clock.getTime();
  const thought = annotations.find(
    ({ question, bookId, cfiRange, createdAt }) =>
      question === RESURFACED_QUESTION &&
      bookId === book.id &&
      cfiRange === resurfaced.cfiRange &&
      now - createdAt < millisecondsInDay,
  );
  const editThought = () =>
    setEditedThought(
      thought ??
        createAnnotation(account, resurfaced, { kind: 'note', question: RESURFACED_QUESTION }),
    );

  return (
    <Card className="mb-3 gap-4 border-accent/25 p-5">
      <Gradient colors={[palette['accent-surface'], palette.surface]} direction="diagonal" />
      <View className="flex-row items-center gap-2">
        <Icon icon={History} color="accent-text" size={16} />
        <Text variant="overline" className="flex-1 text-accent-text">
          From {formatDistanceStrict(resurfaced.createdAt, now, { addSuffix: true })}
        </Text>
      </View>
      <Pressable
        role="button"
        accessibilityHint="Opens the passage in the book"
        onPress={() => openPassage(resurfaced)}
        className="gap-2 active:opacity-70"
      >
        <Text numberOfLines={5} className="font-serif-italic text-xl leading-[30px]">
          {formatQuote(resurfaced.text)}
        </Text>
        <Text variant="secondary" numberOfLines={1}>
          {book.title} · {resurfaced.chapterTitle}
        </Text>
      </Pressable>
      {resurfaced.noteBody !== null && (
        <Thought label="You wrote then" text={resurfaced.noteBody} />
      )}
      {thought?.noteBody && <Thought label="You write now" text={thought.noteBody} />}
      <Button
        label={thought ? 'Edit your thought' : RESURFACED_QUESTION}
        icon={PencilLine}
        iconColor="accent-text"
        variant="secondary"
        size="compact"
        onPress={editThought}
      />
      {editedThought && (
        <NoteSheet annotation={editedThought} onClose={() => setEditedThought(null)} />
      )}
    </Card>
  );
}

function Thought({ label, text }: { label: string; text: string }) {
  return (
    <View className="gap-0.5 border-l-2 border-accent/40 pl-3">
      <Text variant="caption">{label}</Text>
      <Text numberOfLines={4} className="text-sm">
        {text}
      </Text>
    </View>
  );
}
