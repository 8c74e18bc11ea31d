import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Highlighter from 'lucide-react-native/icons/highlighter';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState, type PropsWithChildren } from 'react';
import { FlatList, Pressable, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { formatCount } from '@/components/format';
import { Icon } from '@/components/Icon';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { BookLabel } from '@/features/annotations/BookLabel';
import { useAccount } from '@/storage/AccountContext';
import { useRecords } from '@/storage/hooks';

import { createExportFile, type ExportFormat } from './createExportFile';
import { groupAnnotations, type BookAnnotations } from './groupAnnotations';

const FORMAT_OPTIONS = [
  { value: 'markdown', label: 'Markdown' },
  { value: 'json', label: 'JSON' },
] as const;

const FORMAT_HINTS: Record<ExportFormat, string> = {
  markdown: 'Opens in most notes apps.',
  json: 'Every detail, for your own tools.',
};

function countAnnotations(groups: BookAnnotations[]): number {
  return groups.reduce((count, { annotations }) => count + annotations.length, 0);
}

interface ScopeOptionProps {
  label: string;
  annotationCount: number;
  isSelected: boolean;
  onSelect(): void;
}

function ScopeOption({
  label,
  annotationCount,
  isSelected,
  onSelect,
  children,
}: PropsWithChildren<ScopeOptionProps>) {
  return (
    <Pressable
      role="radio"
      aria-label={`${label}, ${formatCount(annotationCount, 'item')}`}
      aria-checked={isSelected}
      onPress={() => onSelect()}
      className="min-h-14 flex-row items-center gap-3 py-2 active:opacity-60"
    >
      {children}
      <Text variant="secondary">{annotationCount.toLocaleString('en-GB')}</Text>
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'accent-text' : 'secondary'}
        size={22}
      />
    </Pressable>
  );
}

export function ExportSheet({ onClose }: { onClose(): void }) {
  const { storage, services } = useAccount();
  const books = useRecords(storage.books);
  const annotations = useRecords(storage.annotations);
  const groups = useMemo(() => groupAnnotations(books, annotations), [books, annotations]);
  const [format, setFormat] = useState<ExportFormat>('markdown');
  const [bookId, setBookId] = useState<string | null>(null);
  const selectedGroup = groups.find(({ book }) => book.id === bookId);
  const selectedGroups = selectedGroup ? [selectedGroup] : groups;
  const sharing = useMutation({
    mutationFn: () => services.sharing.shareTextFile(createExportFile(selectedGroups, format)),
  });

  if (groups.length === 0) {
    return (
      <BottomSheet title="Export highlights & notes" onClose={onClose}>
        <EmptyState
          icon={Highlighter}
          title="Nothing to export yet"
          message="Select some text while you read to save a highlight, a quote or a note."
        />
      </BottomSheet>
    );
  }

  return (
    <BottomSheet title="Export highlights & notes" layout="fit" onClose={onClose}>
      <FlatList
        role="radiogroup"
        data={groups}
        keyExtractor={({ book }) => book.id}
        contentContainerClassName="px-5 pb-2"
        ListHeaderComponent={
          <ScopeOption
            label="All books"
            annotationCount={countAnnotations(groups)}
            isSelected={!selectedGroup}
            onSelect={() => setBookId(null)}
          >
            <View className="h-[39px] w-[26px] items-center justify-center rounded bg-accent/15">
              <Icon icon={LibraryBig} color="accent-text" size={16} />
            </View>
            <Text variant="label" className="flex-1">
              All books
            </Text>
          </ScopeOption>
        }
        renderItem={({ item: group }) => (
          <ScopeOption
            label={group.book.title}
            annotationCount={group.annotations.length}
            isSelected={group === selectedGroup}
            onSelect={() => setBookId(group.book.id)}
          >
            <BookLabel book={group.book} />
          </ScopeOption>
        )}
      />
      <View className="gap-3 border-t border-border px-5 pb-3 pt-4">
        <SegmentedControl<ExportFormat>
          options={FORMAT_OPTIONS}
          value={format}
          onChange={setFormat}
        />
        <Text variant="secondary" className="text-center">
          {FORMAT_HINTS[format]}
        </Text>
        {sharing.isError && (
          <Banner
            icon={TriangleAlert}
            color="danger"
            message="Couldn’t create the file. Try again."
          />
        )}
        <Button
          label={`Export ${formatCount(countAnnotations(selectedGroups), 'item')}`}
          icon={Share}
          isLoading={sharing.isPending}
          onPress={sharing.mutate}
        />
      </View>
    </BottomSheet>
  );
}
