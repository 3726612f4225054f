import {Button, Screen} from '../../components';

export function EditorScreen({navigation}) {
  return (
    <Screen
      footer={
        <Button label="Render" onPress={() => navigation.navigate('Render')} />
      }
    />
  );
}
