import { AnnotationsScreen } from '@/features/annotations/AnnotationsScreen';
import { ResurfacedCard } from '@/features/reflection/ResurfacedCard';

export default function NotesRoute() {
  return <AnnotationsScreen featured={<ResurfacedCard />} />;
}
