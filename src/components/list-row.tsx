import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/tones';

import { Card, Divider } from './card';
import { Icon, type IconName, IconSquare } from './icon';
import { Text } from './text';
import { useIsNarrow } from './text-scale';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Takes the place of the icon. */
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  /** Adds a chevron. */
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const isNarrow = useIsNarrow();
  const classes = 'min-h-[60px] flex-row items-center gap-3 px-4 py-2.5';
  const content = (
    <>
      {icon ? <IconSquare name={icon} tone={tone} /> : leading}
      <View className="flex-1 gap-0.5">
        <Text className="font-medium text-row">{title}</Text>
        {subtitle ? <Text className="text-caption text-muted">{subtitle}</Text> : null}
        {value && isNarrow ? <Text className="text-muted">{value}</Text> : null}
      </View>
      {value && !isNarrow ? <Text className="max-w-[45%] text-right text-muted">{value}</Text> : null}
      {trailing}
    </>
  );
  if (!onPress) return <View className={classes}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} className={classes}>
      {content}
      <View className="-mx-1.5">
        <Icon name="chevron-right" />
      </View>
    </Touchable>
  );
}

/** A card of rows, with dividers between them. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Card className="gap-0 p-0">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider className="ml-4" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
