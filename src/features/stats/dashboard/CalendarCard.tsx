import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { CalendarChart, type CalendarLevel } from '@/components/charts/CalendarChart';
import { formatCount, formatMinutes } from '@/components/format';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';

import { formatDay, getWeekdayIndex } from '../dayNumber';
import { listReadingDays, type ReadingDay, type ReadingDays } from '../readingDays';
import { getCalendarMonth } from './calendarMonth';

function getLevel({ isGoalMet, seconds }: ReadingDay): CalendarLevel {
  if (isGoalMet) return 'full';
  return seconds > 0 ? 'partial' : 'none';
}

function listDates(levels: CalendarLevel[], expectedLevel: CalendarLevel): string {
  const dates = levels.flatMap((level, index) => (level === expectedLevel ? [index + 1] : []));
  return dates.join(', ') || 'none';
}

export function CalendarCard({ days, today }: { days: ReadingDays; today: number }) {
  const [monthOffset, setMonthOffset] = useState(0);
  const { firstDay, dayCount } = getCalendarMonth(today, monthOffset);
  const monthName = formatDay(firstDay, 'MMMM yyyy');
  const monthDays = listReadingDays(days, firstDay, dayCount);
  const levels = monthDays.map(getLevel);
  const readingDayCount = levels.filter((level) => level !== 'none').length;
  const totalSeconds = monthDays.reduce((sum, { seconds }) => sum + seconds, 0);
  const hasEarlierReading = [...days.keys()].some((dayNumber) => dayNumber < firstDay);

  return (
    <Card className="gap-3">
      <View className="flex-row items-center">
        <View className="flex-1">
          <Text variant="label" role="heading">
            {monthName}
          </Text>
          <Text variant="caption">
            {readingDayCount > 0
              ? `${formatCount(readingDayCount, 'reading day')} · ${formatMinutes(totalSeconds / 60)}`
              : 'The days you read light up here'}
          </Text>
        </View>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          variant="plain"
          isDisabled={!hasEarlierReading}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <IconButton
          icon={ChevronRight}
          label="Next month"
          variant="plain"
          className="-mr-2"
          isDisabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <CalendarChart
        levels={levels}
        firstWeekdayIndex={getWeekdayIndex(firstDay)}
        todayIndex={today - firstDay}
        label={`${monthName}. Goal reached on: ${listDates(levels, 'full')}. Some reading on: ${listDates(levels, 'partial')}.`}
      />
      <View aria-hidden className="flex-row flex-wrap items-center justify-center gap-1.5">
        <View className="h-2.5 w-2.5 rounded-full bg-accent" />
        <Text variant="caption">Goal reached</Text>
        <View className="ml-3 h-2.5 w-2.5 rounded-full bg-accent/30" />
        <Text variant="caption">Some reading</Text>
      </View>
    </Card>
  );
}
