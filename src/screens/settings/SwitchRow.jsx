import { Switch } from 'react-native-paper';
import { Row } from '@components/common';

/** The whole row is the touch target. Screen readers focus only the switch. */
export function SwitchRow({ label, isOn, onChange, ...rowProps }) {
  return (
    <Row
      accessible={false}
      role={undefined}
      tabIndex={-1}
      label={label}
      accessory={
        <Switch aria-label={label} value={isOn} onValueChange={onChange} />
      }
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}
