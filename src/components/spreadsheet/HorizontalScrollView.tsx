import type { ComponentPropsWithRef, ReactElement } from 'react';
import { ScrollView } from 'react-native';

/** A row of controls that scrolls when it does not fit. A tap in it leaves the keyboard open. */
export function HorizontalScrollView({
  style,
  ...scrollViewProps
}: ComponentPropsWithRef<typeof ScrollView>): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      {...scrollViewProps}
      style={[{ flexGrow: 0 }, style]}
    />
  );
}
