import { TextInput } from 'react-native';

export function FakeDatePicker({ value, onChange }) {
  return <TextInput aria-label="Calendar" value={value} onChangeText={onChange} />;
}
