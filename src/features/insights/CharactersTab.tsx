import Users from 'lucide-react-native/icons/users';
import { ScrollView } from 'react-native';

import type { Character } from '@contracts/insight';

import { EmptyState } from '@/components/EmptyState';
import { useBottomPadding } from '@/components/Screen';
import { Text } from '@/components/Text';

import { CharacterCard } from './CharacterCard';
import type { InsightTabProps } from './insightTabProps';

export function CharactersTab({ insight, bodyChapters, header, footer }: InsightTabProps) {
  const paddingBottom = useBottomPadding();
  const protagonists = insight.characters.filter(({ role }) => role === 'protagonist');
  const others = insight.characters.filter(({ role }) => role !== 'protagonist');

  function renderSection(title: string, characters: Character[]) {
    if (characters.length === 0) return null;
    return (
      <>
        <Text variant="overline" role="heading" className="mb-3 mt-1.5">
          {title}
        </Text>
        {characters.map((character) => (
          <CharacterCard
            key={character.name}
            character={character}
            coveredIndexes={insight.chapterIndexes}
            bodyChapters={bodyChapters}
          />
        ))}
      </>
    );
  }

  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 20, paddingBottom }}>
      {header}
      {renderSection('Drives the story', protagonists)}
      {renderSection(protagonists.length > 0 ? 'Also in the story' : 'In the story', others)}
      {insight.characters.length === 0 && (
        <EmptyState
          icon={Users}
          color="ai"
          title="No characters so far"
          message="The chapters you’ve read don’t follow anyone in particular. Vibes shows how each one feels."
        />
      )}
      {footer}
    </ScrollView>
  );
}
