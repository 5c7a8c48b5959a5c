import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrow } from '@/components/text-scale';

/** Short fields in two columns, or in one on a narrow screen. */
export function FieldGrid({ children }: PropsWithChildren): ReactNode {
  const widthClass = useIsNarrow() ? 'w-full' : 'grow basis-[45%]';
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(children, (field) => (
        <View className={widthClass}>{field}</View>
      ))}
    </View>
  );
}
