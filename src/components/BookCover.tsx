import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Gradient } from './Gradient';
import { Text } from './Text';
import { PALETTES } from './theme/palettes';

const COVER_COLORS = [
  '#7c2d12',
  '#1e3a8a',
  '#065f46',
  '#581c87',
  '#831843',
  '#155e75',
  '#713f12',
] as const;
/** Below this width a title is illegible, so the cover shows its first character. */
const MIN_TITLED_WIDTH = 56;

/** The background colour of the typographic cover for `title`. */
export function getCoverColor(title: string): string {
  const charCodeSum = [...title].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return COVER_COLORS[charCodeSum % COVER_COLORS.length] ?? COVER_COLORS[0];
}

interface BookCoverProps {
  title: string;
  author: string;
  uri: string | null;
  /** Lettering that is drawn over the image at `uri`. */
  overlayUri?: string | null;
  width: number;
}

/** A 2:3 cover. It is typographic when `uri` is null or fails to load. */
export function BookCover({ title, author, uri, overlayUri, width }: BookCoverProps) {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View
      aria-hidden
      className="overflow-hidden border border-white/10 bg-raised"
      style={{ width, height: width * 1.5, borderRadius: Math.min(10, width / 10) }}
    >
      {uri === null || uri === failedUri ? (
        <TypographicCover title={title} author={author} width={width} />
      ) : (
        (overlayUri ? [uri, overlayUri] : [uri]).map((layerUri, layerIndex) => (
          <Image
            key={layerIndex}
            source={{ uri: layerUri }}
            recyclingKey={layerUri}
            // A disk cache would keep a copy of the cover after the book is deleted.
            cachePolicy="memory"
            contentFit="cover"
            transition={120}
            onError={() => setFailedUri(layerUri)}
            style={StyleSheet.absoluteFill}
          />
        ))
      )}
    </View>
  );
}

/** The title's font size as a fraction of the cover's width, so that its longest word fits a line. */
function computeTitleScale(title: string): number {
  const longestWordLength = Math.max(...title.split(/[\s-]/).map((word) => word.length));
  const maxScale = title.length > 24 ? 0.115 : 0.135;
  return Math.min(maxScale, Math.max(0.085, 1.3 / longestWordLength));
}

function TypographicCover({ title, author, width }: Omit<BookCoverProps, 'uri'>) {
  const background = (
    <Gradient colors={[getCoverColor(title), PALETTES.dark.surface]} direction="diagonal" />
  );
  if (width < MIN_TITLED_WIDTH) {
    return (
      <View className="flex-1 items-center justify-center">
        {background}
        <Text allowFontScaling={false} className="font-serif-bold text-sm text-white">
          {[...title][0]}
        </Text>
      </View>
    );
  }
  const titleSize = width * computeTitleScale(title);
  const authorSize = width * 0.075;
  return (
    <View className="flex-1 justify-between" style={{ padding: width * 0.09 }}>
      {background}
      <Text
        allowFontScaling={false}
        numberOfLines={5}
        className="font-serif-bold text-white"
        style={{ fontSize: titleSize, lineHeight: titleSize * 1.25 }}
      >
        {title}
      </Text>
      <Text
        allowFontScaling={false}
        numberOfLines={2}
        className="font-semibold uppercase text-white/80"
        style={{
          fontSize: authorSize,
          lineHeight: authorSize * 1.4,
          letterSpacing: authorSize * 0.08,
        }}
      >
        {author}
      </Text>
    </View>
  );
}
