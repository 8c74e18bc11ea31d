import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';

import { IconButton } from './IconButton';

/** Goes back, or to the Library when a link opened the screen directly. */
function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton() {
  return <IconButton icon={ChevronLeft} label="Back" onPress={navigateBack} />;
}
