import Sparkles from 'lucide-react-native/icons/sparkles';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Gradient } from '@/components/Gradient';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { usePalette } from '@/components/theme/ThemeScope';

import type { TargetWork } from '../jobs/useTargetWork';
import { StoryContent, StoryExtentBadge } from './StoryContent';

/** `children` follow the story. */
export function StoryCard({ work, children }: PropsWithChildren<{ work: TargetWork }>) {
  const palette = usePalette();
  return (
    <Card className="gap-3 rounded-[26px] border-ai/20 p-5">
      <Gradient direction="diagonal" colors={[palette['ai-surface'], palette.surface]} />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="flex-row items-center gap-2">
          <Icon icon={Sparkles} color="ai" size={18} />
          <Text variant="title" role="heading" className="text-[22px]">
            Story so far
          </Text>
        </View>
        <StoryExtentBadge plan={work.plan} />
      </View>
      <StoryContent work={work} />
      {children}
    </Card>
  );
}
