import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { Button, type ButtonProps } from './button';
import { BottomBar } from './screen';
import { Text } from './text';

interface PriceBarProps extends PropsWithChildren {
  amountFen: number;
  caption?: string;
  button: ButtonProps;
}

/** `children`, such as an error, go above the price. */
export function PriceBar({ amountFen, caption, button, children }: PriceBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomBar>
      {children}
      {/* The price takes the free width. A button that does not fit wraps, and fills its own line. */}
      <View className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-2">
        <View accessible className="shrink grow-[100]">
          <Text className="text-caption text-muted">{caption ?? t('common.paidByCompany')}</Text>
          <Text isTabular className="font-bold text-display text-primary">
            {formatMoney(amountFen)}
          </Text>
        </View>
        <Button className="min-w-[45%] shrink grow" {...button} />
      </View>
    </BottomBar>
  );
}
