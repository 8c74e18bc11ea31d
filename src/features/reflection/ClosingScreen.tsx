import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import type { Annotation } from '@contracts/annotation';
import type { Book } from '@contracts/book';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { formatMinutes } from '@/components/format';
import { IconButton } from '@/components/IconButton';
import { Screen, useBottomPadding } from '@/components/Screen';
import { Text } from '@/components/Text';
import {
  createAnnotation,
  type AnnotationFields,
  type Passage,
} from '@/features/annotations/annotationRecords';
import { getAnnotationColor } from '@/features/annotations/getAnnotationColor';
import { NoteSheet } from '@/features/annotations/NoteSheet';
import { StoredBookCover } from '@/features/books/StoredBookCover';
import { useAccount } from '@/storage/AccountContext';
import { useBookRecords } from '@/storage/hooks';

import { CLOSING_QUESTION } from './questions';

const PREVIEW_COUNT = 3;

interface ClosingScreenProps {
  book: Book;
  /** The final note is attached to it. */
  lastPassage: Passage;
  onClose(): void;
}

/** Covers the Reader after the book's last page is turned. */
export function ClosingScreen({ book, lastPassage, onClose }: ClosingScreenProps) {
  const account = useAccount();
  const sessions = useBookRecords(account.storage.sessions, book.id) ?? [];
  const annotations = useBookRecords(account.storage.annotations, book.id) ?? [];
  const [editedNote, setEditedNote] = useState<AnnotationFields | null>(null);

  const seconds = sessions.reduce((sum, session) => sum + session.seconds, 0);
  const dayCount = new Set(sessions.map((session) => session.localDate)).size;
  const finalNote = annotations.find(({ question }) => question === CLOSING_QUESTION);
  const passages = annotations.filter(({ question }) => question === null);
  const editFinalNote = () =>
    setEditedNote(
      finalNote ??
        createAnnotation(account, lastPassage, { kind: 'note', question: CLOSING_QUESTION }),
    );

  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen>
        <ScrollView
          contentContainerClassName="w-full max-w-xl gap-4 self-center px-5"
          contentContainerStyle={{ paddingBottom: useBottomPadding() }}
        >
          <View className="items-center gap-1 pb-2 pt-8">
            <View
              className="mb-4 rounded-xl"
              style={{ boxShadow: '0 14px 32px rgba(0, 0, 0, 0.3)' }}
            >
              <StoredBookCover book={book} width={112} />
            </View>
            <Text variant="overline" className="text-accent-text">
              You finished
            </Text>
            <Text variant="title" role="heading" numberOfLines={3} className="text-center text-3xl">
              {book.title}
            </Text>
            <Text numberOfLines={2} className="text-center text-secondary">
              {book.author}
            </Text>
          </View>
          <Card className="flex-row flex-wrap gap-2 px-2">
            <Figure value={formatMinutes(seconds / 60)} label="Time spent" />
            <Figure value={String(dayCount)} label={dayCount === 1 ? 'Day' : 'Days'} />
            <Figure
              value={String(passages.length)}
              label={passages.length === 1 ? 'Passage' : 'Passages'}
            />
          </Card>
          <Card className="gap-3 p-5">
            <Text className="font-serif-italic text-xl">{CLOSING_QUESTION}</Text>
            <Pressable
              role="button"
              aria-label={finalNote ? 'Edit your final note' : 'Write a final note'}
              onPress={editFinalNote}
              className="min-h-20 rounded-button border border-track bg-background p-4 active:opacity-70"
            >
              <Text className={finalNote?.noteBody ? 'text-foreground' : 'text-secondary'}>
                {finalNote?.noteBody ?? 'Write a final note…'}
              </Text>
            </Pressable>
          </Card>
          {passages.length > 0 && <SavedPassages bookId={book.id} passages={passages} />}
          <Button label="Back to Library" onPress={() => router.dismissTo('/')} />
        </ScrollView>
        <IconButton
          icon={X}
          label="Back to the book"
          onPress={onClose}
          className="absolute right-5 top-3"
        />
      </Screen>
      {editedNote && <NoteSheet annotation={editedNote} onClose={() => setEditedNote(null)} />}
    </View>
  );
}

function Figure({ value, label }: { value: string; label: string }) {
  return (
    <View accessible aria-label={`${label}: ${value}`} className="grow items-center gap-0.5">
      <Text variant="heading" className="text-center">
        {value}
      </Text>
      <Text variant="caption" className="text-center">
        {label}
      </Text>
    </View>
  );
}

function SavedPassages({ bookId, passages }: { bookId: string; passages: Annotation[] }) {
  const previews = [...passages]
    .sort((first, second) => second.createdAt - first.createdAt)
    .slice(0, PREVIEW_COUNT);
  return (
    <Card className="gap-4 p-5">
      <Text variant="overline">Passages you kept</Text>
      {previews.map((passage) => (
        <View key={passage.id} className="flex-row gap-3">
          <View
            className="w-1 rounded-full"
            style={{ backgroundColor: getAnnotationColor(passage) }}
          />
          <Text variant="prose" numberOfLines={3} className="flex-1">
            {passage.text}
          </Text>
        </View>
      ))}
      <Button
        label="See all highlights & notes"
        variant="secondary"
        size="compact"
        onPress={() => router.push(`/book/${bookId}/notes`)}
      />
    </Card>
  );
}
