import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';

import {Button} from '../../components';

/** Opens the preset picker. */
export default function NewProjectButton({style}) {
  const navigation = useNavigation();
  return (
    <Button
      variant="primary"
      label="New piece"
      icon={Plus}
      onPress={() => navigation.navigate('PresetPicker')}
      style={style}
    />
  );
}
