import Compass from 'lucide-react-native/icons/compass';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Plus from 'lucide-react-native/icons/plus';
import { ScrollView } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';

import { openCatalogue } from './bookRoutes';

export function EmptyLibrary({ onImport }: { onImport(): void }) {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow pb-4">
      <EmptyState
        icon={LibraryBig}
        title="Start with one good book"
        message="Your library is empty. Import an EPUB or browse free classics."
      >
        <Button label="Import an EPUB" icon={Plus} onPress={onImport} />
        <Button
          label="Free classics"
          icon={Compass}
          iconColor="accent-text"
          variant="secondary"
          onPress={openCatalogue}
        />
      </EmptyState>
    </ScrollView>
  );
}
