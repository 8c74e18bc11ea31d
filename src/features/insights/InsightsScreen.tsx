import { useState } from 'react';
import { View } from 'react-native';

import type { Book } from '@contracts/book';
import type { Insight } from '@contracts/insight';
import { INSIGHT_REFRESH_CHAPTER_COUNT } from '@contracts/limits';

import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { CoverageNote } from '@/features/summaries/CoverageNote';
import { TargetControls } from '@/features/summaries/jobs/TargetControls';
import { useTargetWork, type TargetWork } from '@/features/summaries/jobs/useTargetWork';
import { describeCoverage } from '@/features/summaries/planning/coverage';
import type { SummaryPlan } from '@/features/summaries/planning/summaryPlan';

import { CharactersTab } from './CharactersTab';
import { InsightsPlaceholder } from './InsightsPlaceholder';
import { VibesTab } from './VibesTab';

const TAB_OPTIONS = [
  { value: 'characters', label: 'Characters' },
  { value: 'vibes', label: 'Vibes' },
] as const;

type TabName = (typeof TAB_OPTIONS)[number]['value'];

interface InsightTabsProps {
  work: TargetWork;
  plan: SummaryPlan;
  insight: Insight;
}

function InsightTabs({ work, plan, insight }: InsightTabsProps) {
  const [tabName, setTabName] = useState<TabName>('characters');
  const Tab = tabName === 'characters' ? CharactersTab : VibesTab;
  const isRefreshDue = plan.statuses.insights === 'stale' && plan.uptoChapter !== null;
  return (
    <>
      <View className="px-5 pb-3">
        <SegmentedControl<TabName> options={TAB_OPTIONS} value={tabName} onChange={setTabName} />
      </View>
      <Tab
        insight={insight}
        bodyChapters={plan.bodyChapters}
        header={
          work.job || isRefreshDue ? (
            <Card className="mb-3">
              <TargetControls work={work} plan={plan} />
            </Card>
          ) : null
        }
        footer={
          <View className="pt-1">
            <CoverageNote coverage={describeCoverage(plan, insight.chapterIndexes)} work={work} />
            <Text variant="caption">
              Written by AI, as things appear so far. Insights refresh after every{' '}
              {INSIGHT_REFRESH_CHAPTER_COUNT} chapters you read.
            </Text>
          </View>
        }
      />
    </>
  );
}

export function InsightsScreen({ book }: { book: Book }) {
  const work = useTargetWork(book.id, 'insights');
  const { plan } = work;
  const insight = plan?.insight;
  return (
    <Screen tint="ai">
      <StackHeader
        title="Insights"
        subtitle={insight ? describeCoverage(plan, insight.chapterIndexes).extent : book.title}
      />
      {insight ? (
        <InsightTabs work={work} plan={plan} insight={insight} />
      ) : (
        <InsightsPlaceholder work={work} />
      )}
      {work.gate.permissionSheet}
    </Screen>
  );
}
