import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';

import type { StoryPart, StorySoFar } from '@contracts/summary';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

import { ModelText } from '../ModelText';

const PARAGRAPH_SEPARATOR = /\n\s*\n/;

function StorySection(props: PropsWithChildren<{ part: StoryPart; language: string }>) {
  const { part, language, children } = props;
  if (part.body === '') return null;
  return (
    <View className="gap-1.5">
      {part.heading !== '' && (
        <Text variant="overline" role="heading" className="text-ai">
          {part.heading}
        </Text>
      )}
      <ModelText markdown={part.body} language={language} />
      {children}
    </View>
  );
}

/**
 * Shows the first part's opening paragraph, which the prompt makes an overview, until the reader
 * expands it. In full, that part pushes the other two off a phone's screen.
 */
export function StoryText({ story: { parts, bookKind, language } }: { story: StorySoFar }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const [openingParagraph = '', ...otherParagraphs] = parts.story.body.split(PARAGRAPH_SEPARATOR);
  const isCollapsed = !isExpanded && otherParagraphs.length > 0;
  const firstPart = {
    // The title "Story so far" already heads the first part of a novel.
    heading: bookKind === 'fiction' ? '' : parts.story.heading,
    body: isCollapsed ? openingParagraph : parts.story.body,
  };
  return (
    <>
      <StorySection part={firstPart} language={language}>
        {isCollapsed && (
          <Pressable
            role="button"
            aria-label="Read the full recap"
            onPress={() => setIsExpanded(true)}
            className="-my-2.5 min-h-11 flex-row items-center gap-1 active:opacity-60"
          >
            <Text variant="secondary" className="font-semibold text-ai">
              Read the full recap
            </Text>
            <Icon icon={ChevronDown} size={16} color="ai" />
          </Pressable>
        )}
      </StorySection>
      <StorySection part={parts.whereYouLeftOff} language={language} />
      <StorySection part={parts.openThreads} language={language} />
    </>
  );
}
