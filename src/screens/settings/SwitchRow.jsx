import { Switch } from 'react-native-paper';
import { Row } from '@components/common';
import { useThemeColors } from '@hooks/useThemeColors';

/** The whole row is the touch target. For screen readers, the switch is the control. */
export function SwitchRow({ label, description, isOn, onChange, ...rowProps }) {
  const colors = useThemeColors();
  return (
    <Row
      accessible={false}
      role={undefined}
      tabIndex={-1}
      label={label}
      description={description}
      accessory={
        <Switch
          aria-label={label}
          accessibilityHint={description}
          color={colors.action}
          value={isOn}
          onValueChange={onChange}
        />
      }
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}
