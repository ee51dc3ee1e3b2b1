import { Text } from '../display/Text';
import { OfflineBanner } from '../states/OfflineBanner';
import { HeaderBar } from './HeaderBar';
import { Screen } from './Screen';

export function TabScreen({ title, actions, children }) {
  return (
    <Screen hasBottomInset={false}>
      <HeaderBar actions={actions} className="min-h-16 px-4 pb-1 pt-3">
        <Text role="heading" variant="display" className="grow">
          {title}
        </Text>
      </HeaderBar>
      <OfflineBanner />
      {children}
    </Screen>
  );
}
