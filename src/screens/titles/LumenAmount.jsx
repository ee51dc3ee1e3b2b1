import { Text } from '@components/common';

export function LumenAmount({ amount }) {
  return (
    <Text variant="bodyBold" color={amount > 0 ? 'action' : 'ink'}>
      {amount > 0 ? `+${amount}` : `−${-amount}`}
    </Text>
  );
}
