import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Quote from 'lucide-react-native/icons/quote';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';

import type { Chapter } from '@contracts/chapter';
import { MAX_ANNOTATION_TEXT_LENGTH } from '@contracts/limits';

import { formatCount } from '@/components/format';
import { playLightHaptic } from '@/components/haptics';
import { showToast } from '@/components/overlay/Toast';
import { Text } from '@/components/Text';
import type { ChapterContent } from '@/epub/types';
import {
  createAnnotation,
  deleteAnnotation,
  type AnnotationFields,
} from '@/features/annotations/annotationRecords';
import { ColorPicker } from '@/features/annotations/ColorPicker';
import { useAccount } from '@/storage/AccountContext';
import type { PageMessageOf } from '@/webview/messages';

import { LabelledAction } from '../bars/LabelledAction';
import { FloatingMenu } from './FloatingMenu';
import { createPassage } from './passage';

export type MenuTarget = PageMessageOf<'selected' | 'highlightTapped'>;

interface AnnotationMenuProps {
  target: MenuTarget;
  chapters: Chapter[];
  content: ChapterContent;
  onEditNote(annotation: AnnotationFields): void;
  onClose(): void;
}

/** The menu for selected text, or for a tapped annotation. */
export function AnnotationMenu({
  target,
  chapters,
  content,
  onEditNote,
  onClose,
}: AnnotationMenuProps) {
  const account = useAccount();
  const { annotations } = account.storage;

  function findAnnotation(): AnnotationFields | undefined {
    if (target.type === 'highlightTapped') return annotations.get(target.id);
    const passage = createPassage(chapters, content, target.range);
    // Selecting a saved passage again edits it, instead of hiding a second one beneath it.
    const saved = annotations
      .getForBook(passage.bookId)
      ?.find(({ cfiRange }) => cfiRange === passage.cfiRange);
    return saved ?? createAnnotation(account, passage, { kind: 'highlight' });
  }

  const annotation = findAnnotation();
  if (!annotation) return null;
  const isSaved = annotations.get(annotation.id) !== undefined;

  const saveChanges = (changes: Partial<AnnotationFields>) => {
    void annotations.put({ ...annotation, ...changes });
    playLightHaptic();
    onClose();
  };
  const saveQuote = () => {
    saveChanges({ kind: 'quote' });
    showToast({ icon: Quote, message: 'Saved as a quote' });
  };
  const editNote = () => {
    onClose();
    onEditNote(isSaved ? annotation : { ...annotation, kind: 'note' });
  };
  const copyText = async () => {
    onClose();
    await setStringAsync(annotation.text);
    showToast({ icon: Copy, message: 'Copied' });
  };
  const deleteSaved = () => {
    onClose();
    deleteAnnotation(account, annotation.id);
  };

  const copyAction = <LabelledAction icon={Copy} label="Copy" onPress={copyText} />;
  if (annotation.text.length > MAX_ANNOTATION_TEXT_LENGTH) {
    return (
      <FloatingMenu anchor={target.rect}>
        <Text role="alert" className="max-w-56 px-2.5 py-1 text-sm">
          You can save up to {formatCount(MAX_ANNOTATION_TEXT_LENGTH, 'character')}. This selection
          has {annotation.text.length.toLocaleString('en-GB')}.
        </Text>
        {copyAction}
      </FloatingMenu>
    );
  }
  return (
    <FloatingMenu anchor={target.rect}>
      {annotation.noteBody !== null && (
        <Text
          numberOfLines={3}
          onPress={editNote}
          className="w-full border-b border-border px-2.5 pb-2.5 pt-1.5 text-sm"
        >
          {annotation.noteBody}
        </Text>
      )}
      <ColorPicker value={annotation.color} onChange={(color) => saveChanges({ color })} />
      <View className="flex-row">
        <LabelledAction icon={PencilLine} label="Note" onPress={editNote} />
        {target.type === 'selected' && (
          <LabelledAction icon={Quote} label="Save as quote" onPress={saveQuote} />
        )}
        {copyAction}
        {target.type === 'highlightTapped' && (
          <LabelledAction icon={Trash2} label="Delete" color="danger" onPress={deleteSaved} />
        )}
      </View>
    </FloatingMenu>
  );
}
