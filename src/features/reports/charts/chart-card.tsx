import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/button';
import { Card } from '@/components/card';
import { IconSquare } from '@/components/icon';
import { Text } from '@/components/text';
import type { ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

interface ChartCardProps extends PropsWithChildren {
  title: string;
  isEmpty: boolean;
  emptyMessage: string;
  action?: ButtonProps;
}

export function ChartCard({ title, isEmpty, emptyMessage, action, children }: ChartCardProps): ReactNode {
  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <Text role="heading" className="flex-1 font-bold text-button">
          {title}
        </Text>
        {action && !isEmpty && (
          <Button variant="link" size="small" className="-my-3 -mr-2 gap-1 px-2" {...action} />
        )}
      </View>
      {isEmpty ? (
        <View className="flex-row items-center gap-3">
          <IconSquare name="bar-chart" tone="muted" />
          <Text className="flex-1 text-muted">{emptyMessage}</Text>
        </View>
      ) : (
        children
      )}
    </Card>
  );
}

export function LegendDot({ color }: { color: ColorName }): ReactNode {
  return <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: useColors()[color] }} />;
}
