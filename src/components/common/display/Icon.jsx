import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { LampMark } from '@assets/art/LampMark';
import { useThemeColors } from '@hooks/useThemeColors';

/** A decorative icon. `name` is `lamp`, `lamp-lit` or a Material Design icon. */
export function Icon({ name, size = 22, color = 'ink' }) {
  const colors = useThemeColors();

  if (name === 'lamp' || name === 'lamp-lit') {
    return (
      <LampMark size={size} color={colors[color]} isLit={name === 'lamp-lit'} />
    );
  }
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      aria-hidden
    />
  );
}
