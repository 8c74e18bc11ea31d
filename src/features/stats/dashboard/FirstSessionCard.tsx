import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { usePalette } from '@/components/theme/ThemeScope';

const ROUTE_PATH = 'M14 60C54 60 58 44 96 42S140 46 168 30 236 32 286 10';

/** Takes the progress chart's position until a book in the library has reading time. */
export function FirstSessionCard() {
  const palette = usePalette();
  return (
    <Card className="gap-3">
      <Svg aria-hidden width="100%" height={72} viewBox="0 0 300 72">
        <Path
          d={ROUTE_PATH}
          fill="none"
          stroke={palette.accent}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeDasharray="0.5 7"
        />
        <Circle cx={14} cy={60} r={11} fill={palette.accent} fillOpacity={0.2} />
        <Circle cx={14} cy={60} r={5} fill={palette.accent} />
        <Circle
          cx={286}
          cy={10}
          r={5}
          fill={palette.surface}
          stroke={palette.accent}
          strokeWidth={2}
        />
      </Svg>
      <View className="gap-1">
        <Text variant="title" role="heading" className="text-xl">
          It starts with a page
        </Text>
        <Text variant="secondary">
          Open a book, and your progress through it will be drawn here, day by day.
        </Text>
      </View>
      <Button label="Choose a book" icon={BookOpen} onPress={() => router.navigate('/')} />
    </Card>
  );
}
