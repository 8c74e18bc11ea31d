import Flame from 'lucide-react-native/icons/flame';
import { useState } from 'react';
import { View } from 'react-native';

import { DAILY_GOAL_MIN_RANGE } from '@contracts/limits';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { formatMinutes } from '@/components/format';
import { playLightHaptic } from '@/components/haptics';
import { Icon } from '@/components/Icon';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { SliderField } from '@/components/SliderField';
import { Text } from '@/components/Text';
import { setDailyGoal } from '@/features/stats/dailyGoal';
import { useAccount } from '@/storage/AccountContext';
import { useUser } from '@/storage/hooks';

const SUGGESTED_GOALS_MIN = [10, 20, 30, 60];

/** Saves on confirmation only: a goal that the slider passes could otherwise count for today. */
export function DailyGoalSheet({ onClose }: { onClose(): void }) {
  const account = useAccount();
  const [goalMin, setGoalMin] = useState(useUser().dailyGoalMin);

  function saveGoal() {
    void setDailyGoal(account, goalMin);
    playLightHaptic();
    onClose();
  }

  return (
    <BottomSheet title="Daily goal" onClose={onClose}>
      <View className="gap-4">
        <View className="items-center gap-1">
          <View className="flex-row items-center gap-2">
            <Icon icon={Flame} color="streak" size={36} />
            <Text variant="display" className="text-5xl leading-[60px]">
              {goalMin}
            </Text>
          </View>
          <Text variant="secondary" className="text-center">
            minutes a day to keep your streak
          </Text>
        </View>
        <View className="flex-row flex-wrap justify-center gap-x-2">
          {SUGGESTED_GOALS_MIN.map((minutes) => (
            <Chip
              key={minutes}
              label={String(minutes)}
              accessibilityLabel={`${minutes} minutes`}
              isSelected={minutes === goalMin}
              onPress={() => setGoalMin(minutes)}
            />
          ))}
        </View>
        <SliderField
          label="Reading time"
          value={goalMin}
          valueText={formatMinutes(goalMin)}
          range={DAILY_GOAL_MIN_RANGE}
          step={5}
          onChange={setGoalMin}
        />
        <Button label="Save goal" onPress={saveGoal} />
        <Text variant="caption" className="text-center">
          Past days keep the goal they had.
        </Text>
      </View>
    </BottomSheet>
  );
}
