import Trash from 'lucide-react-native/icons/trash';

import { ListRow } from '@/components/common/ListRow';
import { Text } from '@/components/common/Text';

import { SettingsSection } from './SettingsSection';
import { useDataDeletion } from './useDataDeletion';

export function DataSection() {
  const handleDelete = useDataDeletion();
  return (
    <SettingsSection title="Data">
      <ListRow
        title="Delete all data"
        subtitle="Every record and setting"
        icon={Trash}
        isDestructive
        onPress={handleDelete}
      />
      <Text variant="caption" color="textSecondary">
        Your records are on this phone only, with no backup. Export a PDF of any site you need to
        keep.
      </Text>
    </SettingsSection>
  );
}
