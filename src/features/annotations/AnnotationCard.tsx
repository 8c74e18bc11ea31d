import PencilLine from 'lucide-react-native/icons/pencil-line';
import { Pressable, View } from 'react-native';

import type { Annotation } from '@contracts/annotation';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { usePalette } from '@/components/theme/ThemeScope';
import { useDeviceValue } from '@/storage/hooks';

import { KIND_LABELS } from './annotationRecords';
import { formatQuote } from './formatQuote';
import { getAnnotationColor } from './getAnnotationColor';
import { getNoteDraftValue } from './noteDraft';
import { openPassage } from './openPassage';

interface AnnotationCardProps {
  annotation: Annotation;
  onEdit(annotation: Annotation): void;
}

export function AnnotationCard({ annotation, onEdit }: AnnotationCardProps) {
  const { kind, text, question, chapterTitle } = annotation;
  const palette = usePalette();
  const color = getAnnotationColor(annotation);
  const [draft] = useDeviceValue(getNoteDraftValue(annotation));
  const noteText = draft ?? annotation.noteBody;

  return (
    <Card className="mb-3 p-0">
      <Pressable
        role="button"
        accessibilityHint="Opens the passage in the book"
        onPress={() => openPassage(annotation)}
        className="gap-2.5 p-4 pl-5 active:opacity-70"
      >
        <View className="absolute inset-y-0 left-0 w-1.5" style={{ backgroundColor: color }} />
        <View className="flex-row items-center gap-2 pr-8">
          <Badge label={question === null ? KIND_LABELS[kind] : 'Reflection'} color={color} />
          {draft !== null && <Badge label="Draft" color={palette.streak} />}
          <Text variant="caption" numberOfLines={1} className="flex-1 text-right">
            {chapterTitle}
          </Text>
        </View>
        {kind === 'quote' ? (
          <Text numberOfLines={10} className="font-serif-italic text-lg leading-7">
            {formatQuote(text)}
          </Text>
        ) : (
          <Text variant="prose" numberOfLines={question === null ? 8 : 3}>
            {text}
          </Text>
        )}
        {noteText !== null && (
          <View className="gap-1 rounded-xl bg-raised px-3.5 py-3">
            {question !== null && (
              <Text className="font-serif-italic text-sm text-secondary">{question}</Text>
            )}
            <Text numberOfLines={8} className="text-sm">
              {noteText}
            </Text>
          </View>
        )}
      </Pressable>
      <IconButton
        icon={PencilLine}
        label={`Edit ${kind}`}
        variant="plain"
        color="secondary"
        onPress={() => onEdit(annotation)}
        className="absolute right-1 top-1.5"
      />
    </Card>
  );
}
