import { router } from 'expo-router';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/Text';
import { HIGHLIGHT_COLORS, PALETTES } from '@/components/theme/palettes';

const LINKS = [
  { label: 'Summaries', path: 'summaries', Glyph: Sparkles, color: PALETTES.dark.ai },
  { label: 'Insights', path: 'insights', Glyph: Users, color: PALETTES.dark.ai },
  {
    label: 'Highlights & notes',
    path: 'notes',
    Glyph: Highlighter,
    color: HIGHLIGHT_COLORS.yellow,
  },
];

export function BookLinks({ bookId }: { bookId: string }) {
  return (
    <View className="flex-row gap-2.5">
      {LINKS.map(({ label, path, Glyph, color }) => (
        <Pressable
          key={path}
          role="button"
          aria-label={label}
          onPress={() => router.push(`/book/${bookId}/${path}`)}
          className="min-h-[84px] flex-1 items-center justify-center gap-1.5 rounded-card border border-border bg-surface p-2 active:opacity-70"
        >
          <Glyph color={color} size={22} aria-hidden />
          <Text maxFontSizeMultiplier={1.3} className="text-center font-semibold text-xs">
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
