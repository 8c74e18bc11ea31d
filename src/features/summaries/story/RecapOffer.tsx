import { millisecondsInDay } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { Pressable, View } from 'react-native';

import type { Book } from '@contracts/book';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useAccount } from '@/storage/AccountContext';

import { useSummaryPlan } from '../planning/useSummaryPlan';
import { findUnofferedAbsence, markAbsenceOffered, type Absence } from './absence';

interface RecapOfferProps {
  book: Book;
  onOpen(): void;
}

/** Offers Story so far once after 3 or more days away from `book`. It sends nothing. */
export function RecapOffer({ book, onOpen }: RecapOfferProps) {
  const account = useAccount();
  const [absence, setAbsence] = useState(() => findUnofferedAbsence(account, book.id));
  if (!absence) return null;
  return (
    <OfferCard book={book} absence={absence} onOpen={onOpen} onClose={() => setAbsence(null)} />
  );
}

interface OfferCardProps extends RecapOfferProps {
  absence: Absence;
  onClose(): void;
}

function OfferCard({ book, absence, onOpen, onClose }: OfferCardProps) {
  const account = useAccount();
  const plan = useSummaryPlan(book.id);
  // Decided once, so that finishing a first chapter does not bring up the offer mid-session.
  const [hasReadChapter, setHasReadChapter] = useState<boolean>();
  if (plan && hasReadChapter === undefined) setHasReadChapter(plan.uptoChapter !== null);

  useEffect(() => {
    if (hasReadChapter) markAbsenceOffered(account, book.id, absence);
  }, [hasReadChapter, account, book.id, absence]);

  if (!hasReadChapter) return null;
  return (
    <View className="w-full max-w-md flex-row items-center rounded-card border border-ai/30 bg-ai-surface pr-1 shadow-lg shadow-black/20">
      <Pressable
        role="button"
        aria-label="Catch up with Story so far"
        onPress={() => {
          onClose();
          onOpen();
        }}
        className="flex-1 flex-row items-center gap-3 py-3 pl-3.5 active:opacity-70"
      >
        <View className="h-10 w-10 items-center justify-center rounded-full bg-ai">
          <Icon icon={Sparkles} color="ai-surface" size={18} />
        </View>
        <View className="flex-1">
          <Text variant="label">
            It’s been {formatDistanceStrict(absence.dayCount * millisecondsInDay, 0)}
          </Text>
          <Text className="font-medium text-sm text-ai">Catch up with Story so far</Text>
        </View>
      </Pressable>
      <IconButton icon={X} label="Dismiss" variant="plain" color="secondary" onPress={onClose} />
    </View>
  );
}
