import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '@/components/common/Button';

export function NewTemplateButton() {
  const navigation = useNavigation();
  return (
    <Button
      label="New template"
      icon={Plus}
      onPress={() => navigation.navigate('TemplateEditor')}
    />
  );
}
