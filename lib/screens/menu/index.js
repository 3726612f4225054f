import {Button, Screen} from '../../components';

export function MenuScreen({navigation}) {
  return (
    <Screen
      footer={
        <Button
          variant="primary"
          label="New piece"
          onPress={() => navigation.navigate('PresetPicker')}
        />
      }
    />
  );
}
