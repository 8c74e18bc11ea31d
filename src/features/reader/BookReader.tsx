import { useIsFocused } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { Book } from '@contracts/book';
import type { Chapter } from '@contracts/chapter';

import type { ChapterContent } from '@/epub/types';
import { KeepAwake } from '@/components/KeepAwake';
import { showToast } from '@/components/overlay/Toast';
import { ClosingScreen } from '@/features/reflection/ClosingScreen';
import { useReadingSession } from '@/features/stats/useReadingSession';
import { RecapOffer } from '@/features/summaries/story/RecapOffer';
import { useAccount } from '@/storage/AccountContext';
import type { PageMessage, PageMessageOf } from '@/webview/messages';

import { AnnotationMenu, type MenuTarget } from './annotating/AnnotationMenu';
import { findLastPassage } from './annotating/passage';
import { useChapterQuestion } from './annotating/useChapterQuestion';
import { ReaderControls } from './bars/ReaderControls';
import { ReturnBar } from './bars/ReturnBar';
import { RunningFooter, RunningHeader } from './bars/RunningLines';
import { locateOffset } from './navigation/destination';
import { createReaderController, type Jump } from './navigation/readerController';
import { PageFailure, PageSkeleton } from './PageStates';
import { PageView } from './PageView';
import type { Panel } from './panel';
import { ReaderPanel } from './sheets/ReaderPanel';

interface BookReaderProps {
  book: Book;
  chapters: Chapter[];
  /** Read once, at mount. */
  initialJump: Jump;
}

export function BookReader({ book, chapters, initialJump }: BookReaderProps) {
  const account = useAccount();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  // A book that was never opened starts with its controls shown, so that the reader finds them.
  const [areControlsVisible, setAreControlsVisible] = useState(book.status === 'unread');
  const [panel, setPanel] = useState<Panel | null>(null);
  const [menuTarget, setMenuTarget] = useState<MenuTarget | null>(null);
  // The last chapter, while the closing screen is shown.
  const [closedContent, setClosedContent] = useState<ChapterContent | null>(null);

  const isReading = isFocused && !closedContent;
  const session = useReadingSession(book.id, { isActive: isReading });
  const [controller] = useState(() =>
    createReaderController(account, book, initialJump, {
      onProgress: session.recordProgress,
      onLastPageTurned: setClosedContent,
    }),
  );
  const { page, isVisiting, hasFailed } = useStore(controller.store);
  const createAnswer = useChapterQuestion(controller, book.id, chapters);

  useEffect(() => (isFocused ? controller.connect() : undefined), [controller, isFocused]);

  async function followLink(link: PageMessageOf<'linkTapped'>) {
    const openedBook = await controller.getOpenedBook();
    const target = await openedBook.resolveLink(link).catch(() => ({ kind: 'missing' as const }));
    if (target.kind === 'missing')
      showToast({ icon: Unlink, message: 'This link doesn’t lead anywhere in the book.' });
    else if (target.kind === 'internal')
      controller.startJump({ intent: 'visit', destination: locateOffset(target.location) });
    else setPanel(target);
  }

  function handleMessage(message: PageMessage) {
    switch (message.type) {
      case 'touched':
        return session.recordActivity();
      case 'centerTapped':
        return menuTarget ? setMenuTarget(null) : setAreControlsVisible(!areControlsVisible);
      case 'pageChanged':
        if (message.cause === 'forward' || message.cause === 'backward')
          setAreControlsVisible(false);
        return setMenuTarget(null);
      case 'selected':
      case 'highlightTapped':
        setAreControlsVisible(false);
        return setMenuTarget(message);
      case 'selectionCleared':
        return setMenuTarget((target) => (target?.type === 'selected' ? null : target));
      case 'linkTapped':
        return void followLink(message);
      case 'questionTapped': {
        const annotation = createAnswer();
        return setPanel(annotation && { kind: 'note', annotation });
      }
    }
  }

  function openPanel(newPanel: Panel) {
    session.recordActivity();
    setMenuTarget(null);
    setPanel(newPanel);
  }

  return (
    <View className="flex-1" onTouchStart={session.recordActivity}>
      {isReading && !session.isIdle && <KeepAwake />}
      <View className="flex-1" collapsable={false} aria-hidden={closedContent !== null}>
        <View
          className="flex-1"
          style={{
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          }}
        >
          <RunningHeader
            chapters={chapters}
            page={page}
            onPress={() => setAreControlsVisible(true)}
          />
          <View className="flex-1">
            <PageView controller={controller} onMessage={handleMessage} />
            {!page && !hasFailed && <PageSkeleton />}
            {hasFailed && <PageFailure onRetry={controller.reloadPage} />}
            {page && menuTarget && (
              <AnnotationMenu
                target={menuTarget}
                chapters={chapters}
                content={page.content}
                onEditNote={(annotation) => openPanel({ kind: 'note', annotation })}
                onClose={() => {
                  setMenuTarget(null);
                  controller.postMessage({ type: 'clearSelection' });
                }}
              />
            )}
          </View>
          {isVisiting ? (
            <ReturnBar controller={controller} />
          ) : (
            <RunningFooter chapters={chapters} page={page} />
          )}
        </View>
        <View
          pointerEvents="box-none"
          className="absolute inset-x-4 items-center"
          style={{ bottom: insets.bottom + 88 }}
        >
          <RecapOffer book={book} onOpen={() => openPanel({ kind: 'story' })} />
        </View>
        {(areControlsVisible || hasFailed) && (
          <ReaderControls book={book} chapters={chapters} page={page} onOpenPanel={openPanel} />
        )}
      </View>
      {closedContent && (
        <ClosingScreen
          book={book}
          lastPassage={findLastPassage(chapters, closedContent)}
          onClose={() => setClosedContent(null)}
        />
      )}
      <ReaderPanel
        panel={panel}
        book={book}
        chapters={chapters}
        controller={controller}
        onClose={() => {
          session.recordActivity();
          setPanel(null);
          setAreControlsVisible(false);
        }}
      />
    </View>
  );
}
