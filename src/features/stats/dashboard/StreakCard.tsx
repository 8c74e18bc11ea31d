import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/Card';
import { BarChart } from '@/components/charts/BarChart';
import { ProgressRing } from '@/components/charts/ProgressRing';
import { formatCount } from '@/components/format';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { usePalette } from '@/components/theme/ThemeScope';
import { useUser } from '@/storage/hooks';

import { formatDay, getWeekdayIndex } from '../dayNumber';
import {
  countWholeMinutes,
  EMPTY_READING_DAY,
  type DatedReadingDay,
  type ReadingDay,
} from '../readingDays';
import type { Streak } from '../streak';

/** Below this screen width, a smaller ring leaves the text beside it on single lines. */
const COMPACT_WIDTH = 360;

interface StreakCardProps {
  streak: Streak;
  week: DatedReadingDay[];
  today: number;
}

export function StreakCard({ streak, week, today }: StreakCardProps) {
  const palette = usePalette();
  const { dailyGoalMin } = useUser();
  const day = week[getWeekdayIndex(today)] ?? EMPTY_READING_DAY;
  const remainingMinutes = Math.max(1, dailyGoalMin - countWholeMinutes(day.seconds));
  const aim = streak.current > 0 ? 'keep it going' : 'start a streak';

  const bars = week.map(({ dayNumber, seconds, isGoalMet }) => ({
    label: formatDay(dayNumber, 'EEEEE'),
    value: countWholeMinutes(seconds),
    color: isGoalMet ? palette.accent : palette.track,
    isEmphasised: dayNumber === today,
  }));
  const dailyMinutes = week.map(
    ({ dayNumber, seconds }) => `${formatDay(dayNumber, 'EEEE')} ${countWholeMinutes(seconds)}`,
  );

  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <View
            accessible
            aria-label={`${streak.current} day streak`}
            className="flex-row items-center gap-1.5"
          >
            <Icon icon={Flame} color={streak.current > 0 ? 'streak' : 'secondary'} size={30} />
            <View className="shrink flex-row flex-wrap items-baseline gap-x-2">
              <Text variant="display" className="text-4xl">
                {streak.current}
              </Text>
              <Text variant="label">day streak</Text>
            </View>
          </View>
          <Text variant="secondary">Longest streak {formatCount(streak.longest, 'day')}</Text>
          <Text className="mt-0.5 font-medium text-sm text-accent-text">
            {day.isGoalMet ? 'Today’s goal reached' : `${remainingMinutes} min to ${aim}`}
          </Text>
        </View>
        <GoalRing day={day} dailyGoalMin={dailyGoalMin} />
      </View>
      <BarChart
        bars={bars}
        minAxisValue={dailyGoalMin * 1.5}
        height={bars.some(({ value }) => value > 0) ? 88 : 44}
        label={`Minutes read this week: ${dailyMinutes.join(', ')}`}
      />
    </Card>
  );
}

function GoalRing({ day, dailyGoalMin }: { day: ReadingDay; dailyGoalMin: number }) {
  const minutes = countWholeMinutes(day.seconds);
  const isCompact = useWindowDimensions().width < COMPACT_WIDTH;
  return (
    <ProgressRing
      size={isCompact ? 76 : 88}
      fraction={day.isGoalMet ? 1 : day.seconds / (dailyGoalMin * 60)}
      label={`Today’s goal: ${minutes} of ${dailyGoalMin} minutes`}
    >
      <Text allowFontScaling={false} className="font-bold text-xl leading-6">
        {minutes}
      </Text>
      {day.isGoalMet ? (
        <View className="flex-row items-center gap-0.5">
          <Icon icon={Check} color="accent-text" size={12} strokeWidth={3} />
          <Text allowFontScaling={false} className="text-2xs text-accent-text">
            min
          </Text>
        </View>
      ) : (
        <Text allowFontScaling={false} className="text-2xs text-secondary">
          {isCompact ? `of ${dailyGoalMin}` : `of ${dailyGoalMin} min`}
        </Text>
      )}
    </ProgressRing>
  );
}
