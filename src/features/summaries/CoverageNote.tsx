import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

import type { TargetWork } from './jobs/useTargetWork';
import type { Coverage } from './planning/coverage';

interface CoverageNoteProps {
  coverage: Coverage;
  work: TargetWork;
}

/** Says which chapters a result was made from. `children` is an action beside that line. */
export function CoverageNote({ coverage, work, children }: PropsWithChildren<CoverageNoteProps>) {
  const { plan, job, gate, runner, target } = work;
  const canRetryOmitted = !job && plan !== undefined && plan.omittedIndexes.length > 0;
  return (
    <View>
      <View className="min-h-11 flex-row items-center gap-2">
        <Icon icon={ShieldCheck} size={16} color="accent-text" />
        <Text variant="caption" className="flex-1">
          {coverage.source}
        </Text>
        {children}
      </View>
      {coverage.gaps.map((gap) => (
        <View key={gap} className="flex-row gap-2 pb-3">
          <Icon icon={Info} size={16} color="streak" />
          <Text variant="caption" className="flex-1">
            {gap}
          </Text>
        </View>
      ))}
      {canRetryOmitted && (
        <Button
          label="Retry missing chapters"
          variant="secondary"
          size="compact"
          className="mb-3"
          onPress={() => gate.runWithPermission(() => void runner.includeOmittedChapters(target))}
        />
      )}
    </View>
  );
}
