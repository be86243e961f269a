import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Tag from 'lucide-react-native/icons/tag';

import { ListRow } from '@/components/common/ListRow';

import { SettingsSection } from './SettingsSection';

export function RecordsSection() {
  const navigation = useNavigation();
  return (
    <SettingsSection title="Records">
      <ListRow
        title="Templates"
        subtitle="Checklists to reuse on any site"
        icon={ListChecks}
        onPress={() => navigation.navigate('Templates')}
      />
      <ListRow
        title="Tags"
        subtitle="Delete tags you no longer use"
        icon={Tag}
        onPress={() => navigation.navigate('Tags')}
      />
    </SettingsSection>
  );
}
