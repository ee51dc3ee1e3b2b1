import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Text } from '../display/Text';

export function RowGroup({ title, children }) {
  return (
    <View className="gap-2">
      {title && (
        <Text role="heading" variant="smallBold" color="muted" className="px-1">
          {title}
        </Text>
      )}
      <View className="overflow-hidden rounded-2xl border border-line bg-card">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View className="mx-4 h-px bg-line" />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}
