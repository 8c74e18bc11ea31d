import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import type { Book } from '@contracts/book';

import { getCoverColor } from '@/components/BookCover';
import { Gradient } from '@/components/Gradient';
import { applyOpacity, PALETTES } from '@/components/theme/palettes';
import { useCoverUris } from '@/features/books/StoredBookCover';

/** Keeps a contrast of 4.5:1 for accent text over a white cover. */
const SCRIM_OPACITY = 0.72;

interface CoverBackdropProps {
  book: Book;
  /** Blends the bottom edge into the screen's background. */
  isFaded?: boolean;
}

/** Fills its parent with the book's cover, blurred and darkened. */
export function CoverBackdrop({ book, isFaded = false }: CoverBackdropProps) {
  const { uri } = useCoverUris(book);
  const { background } = PALETTES.dark;
  const scrim = applyOpacity(background, SCRIM_OPACITY);
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute inset-0 overflow-hidden"
      style={{ backgroundColor: getCoverColor(book.title) }}
    >
      {uri !== null && (
        <Image
          source={{ uri }}
          cachePolicy="memory"
          blurRadius={40}
          // A blur fades out at the image's edges, so the scale moves them out of view.
          style={[StyleSheet.absoluteFill, { transform: [{ scale: 1.6 }] }]}
        />
      )}
      <Gradient colors={[scrim, scrim, isFaded ? background : scrim]} />
    </View>
  );
}
