import { format } from 'date-fns/format';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { isPersonalityCurrent, PERSONALITY_MIN_CHAPTER_COUNT } from '@contracts/personality';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { formatCount } from '@/components/format';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { describeAiError, getAiErrorCode, isRetryable } from '@/features/summaries/aiErrors';
import { useAiPermissionGate } from '@/features/summaries/permission/useAiPermissionGate';
import { useIsOnline } from '@/services/useIsOnline';
import { useAccount } from '@/storage/AccountContext';
import { useRecord } from '@/storage/hooks';

import { PersonalityResult } from './PersonalityResult';
import { PersonalitySkeleton } from './PersonalitySkeleton';
import { PersonalityTeaser } from './PersonalityTeaser';
import { UnlockProgress } from './UnlockProgress';
import { usePersonalityRequest } from './usePersonalityRequest';
import { useReadChapterCount } from './useReadChapterCount';

export function PersonalityScreen() {
  const { user, storage, services } = useAccount();
  const personality = useRecord(storage.personality, user.id);
  const readChapterCount = useReadChapterCount();
  const isOnline = useIsOnline();
  const { isAiAllowed, runWithPermission, permissionSheet } = useAiPermissionGate();

  const isUnlocked = (readChapterCount ?? 0) >= PERSONALITY_MIN_CHAPTER_COUNT;
  const isCurrent = personality && isPersonalityCurrent(personality, services.clock.getTime());
  const isDue = isUnlocked && !isCurrent;
  const request = usePersonalityRequest(personality, isDue && isAiAllowed && isOnline);
  const errorCode = request.isError && !request.isFetching ? getAiErrorCode(request.error) : null;
  // Granting permission enables the request, so there is no further action to run.
  const askPermission = () => runWithPermission(() => {});
  const retry = () => void request.refetch();

  function getSubtitle() {
    if (!personality) return undefined;
    if (request.isFetching) return 'Updating…';
    return isCurrent ? 'Updated this week' : `From ${format(personality.createdAt, 'd MMMM yyyy')}`;
  }

  function renderUpdateNotice() {
    if (!isDue) return null;
    if (!isOnline) return <Banner icon={WifiOff} message="An update needs a connection." />;
    if (isAiAllowed && !errorCode) return null;
    return (
      <Banner
        icon={isAiAllowed ? CircleAlert : Sparkles}
        color={isAiAllowed ? 'danger' : 'ai'}
        message={isAiAllowed ? 'Couldn’t update it.' : 'Time for a weekly update.'}
      >
        <Button
          label={isAiAllowed ? 'Try again' : 'Update'}
          variant="secondary"
          size="compact"
          onPress={isAiAllowed ? retry : askPermission}
        />
      </Banner>
    );
  }

  function renderContent() {
    if (personality) {
      return (
        <PersonalityResult personality={personality}>{renderUpdateNotice()}</PersonalityResult>
      );
    }
    if (readChapterCount === undefined) return null;
    if (!isUnlocked) {
      const remaining = formatCount(
        PERSONALITY_MIN_CHAPTER_COUNT - readChapterCount,
        readChapterCount > 0 ? 'more chapter' : 'chapter',
      );
      return (
        <PersonalityTeaser
          icon={Lock}
          title="Discover your type"
          message={`Read ${remaining}, in any book, to find out what kind of reader you are.`}
        >
          <UnlockProgress readChapterCount={readChapterCount} />
          <Button
            label="Go to your library"
            className="mt-3"
            onPress={() => router.dismissTo('/')}
          />
        </PersonalityTeaser>
      );
    }
    if (!isOnline || errorCode === 'offline') {
      return (
        <PersonalityTeaser
          icon={WifiOff}
          title="You’re offline"
          message="Your reading personality needs a connection."
        >
          {isOnline && <Button label="Try again" variant="ai" onPress={retry} />}
        </PersonalityTeaser>
      );
    }
    if (!isAiAllowed) {
      return (
        <PersonalityTeaser
          icon={Sparkles}
          title="Ready when you are"
          message="Your type comes from what, when and how fast you read. Your book titles are sent to an AI to work out their genres."
        >
          <Button label="Reveal my type" variant="ai" icon={Sparkles} onPress={askPermission} />
        </PersonalityTeaser>
      );
    }
    if (!errorCode) return <PersonalitySkeleton />;
    return (
      <PersonalityTeaser
        icon={CircleAlert}
        title="No result yet"
        message={describeAiError(errorCode, 'personality')}
      >
        {isRetryable(errorCode) && <Button label="Try again" variant="ai" onPress={retry} />}
      </PersonalityTeaser>
    );
  }

  return (
    <Screen tint={personality ? 'none' : 'ai'}>
      <StackHeader title="Reading personality" subtitle={getSubtitle()} />
      {renderContent()}
      {permissionSheet}
    </Screen>
  );
}
