import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, TextInput, View } from 'react-native';

import type { HighlightColor } from '@contracts/annotation';
import { MAX_NOTE_LENGTH } from '@contracts/limits';

import { Button } from '@/components/Button';
import { formatCount } from '@/components/format';
import { playLightHaptic } from '@/components/haptics';
import { IconButton } from '@/components/IconButton';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { showToast } from '@/components/overlay/Toast';
import { Text } from '@/components/Text';
import { usePalette, useThemeName } from '@/components/theme/ThemeScope';
import { useAccount } from '@/storage/AccountContext';
import { useRecord } from '@/storage/hooks';

import { deleteAnnotation, type AnnotationFields } from './annotationRecords';
import { ColorPicker } from './ColorPicker';
import { getAnnotationColor } from './getAnnotationColor';
import { getNoteDraftValue } from './noteDraft';
import { commitNoteDraft, saveNoteDraft } from './noteEditing';

interface NoteSheetProps {
  /** Stored or new. A new one is stored once it has text or a colour. */
  annotation: AnnotationFields;
  onClose(): void;
}

/** Edits an annotation's note and colour. Closing the sheet in any way saves the note. */
export function NoteSheet({ annotation, onClose }: NoteSheetProps) {
  return (
    <BottomSheet
      title={annotation.question === null ? 'Note' : 'Reflection'}
      layout="fit"
      onClose={onClose}
    >
      <NoteForm key={annotation.id} annotation={annotation} onClose={onClose} />
    </BottomSheet>
  );
}

function NoteForm({ annotation: initialAnnotation, onClose }: NoteSheetProps) {
  const account = useAccount();
  const { annotations, deviceValues } = account.storage;
  const storedAnnotation = useRecord(annotations, initialAnnotation.id);
  const annotation = storedAnnotation ?? initialAnnotation;
  const { id, question } = annotation;
  const [text, setText] = useState(
    () => deviceValues.get(getNoteDraftValue(annotation)) ?? annotation.noteBody ?? '',
  );
  const palette = usePalette();
  const scrollViewRef = useRef<ScrollView>(null);
  const isTooLong = text.trim().length > MAX_NOTE_LENGTH;

  useEffect(() => {
    return () => {
      const result = commitNoteDraft(account, id);
      if (result === 'saved') playLightHaptic();
      if (result === 'tooLong')
        showToast({ icon: PencilLine, message: 'Too long to save, so it’s kept as a draft.' });
    };
  }, [account, id]);

  function changeText(newText: string) {
    setText(newText);
    saveNoteDraft(account, annotation, newText);
  }

  function changeColor(color: HighlightColor) {
    void annotations.put({ ...annotation, color });
    // Committing the draft also sets `kind`, so that a colour without text is a highlight.
    saveNoteDraft(account, annotation, text);
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        // Above the keyboard of a small phone, the field must stay in view rather than the passage.
        onLayout={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerClassName="gap-3 px-5 pb-2"
      >
        <View className="flex-row gap-3">
          <View
            className="w-1 rounded-full"
            style={{ backgroundColor: getAnnotationColor(annotation) }}
          />
          <Text
            variant="prose"
            numberOfLines={question === null ? 3 : 2}
            className="flex-1 text-sm leading-[22px] text-secondary"
          >
            {annotation.text}
          </Text>
        </View>
        {question !== null && <Text className="font-serif-italic text-lg">{question}</Text>}
        <TextInput
          aria-label="Your note"
          placeholder="Write a thought…"
          placeholderTextColor={palette.secondary}
          selectionColor={palette.accent}
          keyboardAppearance={useThemeName() === 'dark' ? 'dark' : 'light'}
          multiline
          autoFocus={!storedAnnotation?.noteBody}
          textAlignVertical="top"
          value={text}
          onChangeText={changeText}
          className={`max-h-40 min-h-28 rounded-button border bg-background p-4 font-regular text-base text-foreground outline-none ${isTooLong ? 'border-danger' : 'border-track'}`}
        />
      </ScrollView>
      <View className="gap-1 px-5 pb-3">
        <NoteLength length={text.trim().length} />
        <View className="-ml-2 flex-row flex-wrap items-center justify-end">
          <ColorPicker value={annotation.color} onChange={changeColor} />
          <View className="flex-1" />
          {storedAnnotation && (
            <IconButton
              icon={Trash2}
              label="Delete"
              variant="plain"
              color="danger"
              onPress={() => {
                deleteAnnotation(account, id);
                onClose();
              }}
            />
          )}
          <Button label="Save" size="compact" isDisabled={isTooLong} onPress={onClose} />
        </View>
      </View>
    </>
  );
}

function NoteLength({ length }: { length: number }) {
  const limit = formatCount(MAX_NOTE_LENGTH, 'character');
  if (length > MAX_NOTE_LENGTH) {
    return (
      <Text variant="caption" role="alert" className="text-right text-danger">
        A note holds {limit}. Remove {formatCount(length - MAX_NOTE_LENGTH, 'character')} to save
        it.
      </Text>
    );
  }
  return (
    <Text variant="caption" className="text-right">
      {length.toLocaleString('en-GB')} of {limit}
    </Text>
  );
}
