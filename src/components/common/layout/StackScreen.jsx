import { OfflineBanner } from '../states/OfflineBanner';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';

export function StackScreen({ hasBottomInset, children, ...headerProps }) {
  return (
    <Screen hasBottomInset={hasBottomInset}>
      <StackHeader {...headerProps} />
      <OfflineBanner />
      {children}
    </Screen>
  );
}
