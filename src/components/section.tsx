import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './button';
import { Text } from './text';

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: { title: string; onPress(): void };
}

/** A heading on the page, above one or more cards. */
export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <View className="gap-3">
      <View className="flex-row items-center justify-between gap-3 pt-1">
        <Text role="heading" className="shrink font-bold text-title">
          {title}
        </Text>
        {action && <Button variant="link" size="small" className="-my-3 -mr-2 px-2" {...action} />}
      </View>
      {children}
    </View>
  );
}
