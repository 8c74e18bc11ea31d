import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { Linking } from 'react-native';

import type { Book } from '@contracts/book';
import type { Chapter } from '@contracts/chapter';

import { Button } from '@/components/Button';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { Dialog } from '@/components/overlay/Dialog';
import { showToast } from '@/components/overlay/Toast';
import { Text } from '@/components/Text';
import { NoteSheet } from '@/features/annotations/NoteSheet';
import { StorySoFarSheet } from '@/features/summaries/story/StorySoFarSheet';

import { locateOffset, locateRange } from '../navigation/destination';
import type { Jump, ReaderController } from '../navigation/readerController';
import type { Panel } from '../panel';
import { AppearanceSheet } from './AppearanceSheet';
import { ContentsSheet } from './ContentsSheet';
import { SearchSheet } from './SearchSheet';

interface ReaderPanelProps {
  panel: Panel | null;
  book: Book;
  chapters: Chapter[];
  controller: ReaderController;
  onClose(): void;
}

export function ReaderPanel({ panel, book, chapters, controller, onClose }: ReaderPanelProps) {
  // Reopening Search shows the previous results, so that the reader can go on to the next one.
  const [lastQuery, setLastQuery] = useState('');

  function startJump(jump: Jump) {
    onClose();
    controller.startJump(jump);
  }

  function openExternalLink(url: string) {
    onClose();
    Linking.openURL(url).catch(() =>
      showToast({ icon: ExternalLink, message: 'No app on this phone can open that link.' }),
    );
  }

  switch (panel?.kind) {
    case undefined:
      return null;
    case 'appearance':
      return <AppearanceSheet onClose={onClose} />;
    case 'story':
      return <StorySoFarSheet book={book} onClose={onClose} />;
    case 'note':
      return <NoteSheet annotation={panel.annotation} onClose={onClose} />;
    case 'contents':
      return (
        <ContentsSheet
          bookId={book.id}
          chapters={chapters}
          controller={controller}
          onSelect={(destination) => startJump({ intent: 'move', destination })}
          onClose={onClose}
        />
      );
    case 'search':
      return (
        <SearchSheet
          initialQuery={lastQuery}
          chapters={chapters}
          controller={controller}
          onSelect={(match, query) => {
            setLastQuery(query);
            startJump({ intent: 'visit', destination: locateRange(match) });
          }}
          onClose={onClose}
        />
      );
    case 'footnote':
      return (
        <BottomSheet title="Footnote" onClose={onClose}>
          <Text variant="prose" selectable className="mb-4">
            {panel.text}
          </Text>
          <Button
            label="Show in the book"
            variant="secondary"
            onPress={() =>
              startJump({ intent: 'visit', destination: locateOffset(panel.location) })
            }
          />
        </BottomSheet>
      );
    case 'external':
      return (
        <Dialog
          icon={ExternalLink}
          title="Leave the book?"
          message={`This link opens outside Hitherto:\n${panel.url}`}
          confirmation={{ label: 'Open link', onConfirm: () => openExternalLink(panel.url) }}
          onDismiss={onClose}
        />
      );
  }
}
