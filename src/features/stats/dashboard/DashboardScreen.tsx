import BookCheck from 'lucide-react-native/icons/book-check';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import { useMemo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Screen, useBottomPadding } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { useAccount } from '@/storage/AccountContext';
import { useFinishedBookCount, useRecords } from '@/storage/hooks';
import { useRecordsWhileFocused } from '@/storage/useRecordsWhileFocused';

import { useToday } from '../useToday';
import { CalendarCard } from './CalendarCard';
import { computeDashboard } from './computeDashboard';
import { FirstSessionCard } from './FirstSessionCard';
import { ProgressCard } from './ProgressCard';
import { StatTile } from './StatTile';
import { StreakCard } from './StreakCard';

/** The route passes `personalityLink`, because that feature imports this one. */
export function DashboardScreen({ personalityLink }: { personalityLink: ReactNode }) {
  const { storage } = useAccount();
  const books = useRecords(storage.books);
  const sessions = useRecordsWhileFocused(storage.sessions);
  const today = useToday();
  const finishedBookCount = useFinishedBookCount();
  const paddingBottom = useBottomPadding();
  const { days, week, weekMinutes, streak, pageCount, bookHistories } = useMemo(
    () => computeDashboard(books, sessions, today),
    [books, sessions, today],
  );

  return (
    <Screen>
      <ScrollView contentContainerStyle={{ paddingBottom }}>
        <TabHeader overline="Your reading" title="Dashboard" />
        <View className="gap-3 px-5">
          <StreakCard streak={streak} week={week} today={today} />
          <View className="flex-row gap-2.5">
            <StatTile icon={BookCheck} value={finishedBookCount} label="Books finished" />
            <StatTile icon={FileText} value={pageCount} label="Pages read" />
            <StatTile icon={Clock} value={weekMinutes} label="Min this week" />
          </View>
          {bookHistories.length > 0 ? (
            <ProgressCard histories={bookHistories} />
          ) : (
            <FirstSessionCard />
          )}
          {personalityLink}
          <CalendarCard days={days} today={today} />
        </View>
      </ScrollView>
    </Screen>
  );
}
