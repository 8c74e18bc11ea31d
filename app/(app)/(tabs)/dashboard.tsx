import { PersonalityLink } from '@/features/personality/PersonalityLink';
import { DashboardScreen } from '@/features/stats/dashboard/DashboardScreen';

export default function DashboardRoute() {
  return <DashboardScreen personalityLink={<PersonalityLink />} />;
}
