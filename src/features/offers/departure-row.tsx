import { useRecyclingState } from '@shopify/flash-list';
import type { PropsWithChildren, ReactNode } from 'react';
import { Animated, ScrollView, View } from 'react-native';

import type { Verdict } from '@/api/schema';
import { Card, Divider } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useIsNarrow } from '@/components/text-scale';
import { Touchable } from '@/components/touchable';
import { describePoints } from '@/features/policy/describe-policy';
import { playSelectionHaptic } from '@/lib/haptics';
import { useEntrance } from '@/lib/use-entrance';
import { useTranslation } from '@/locales/use-translation';

function FarePanel({ note, children }: PropsWithChildren<{ note?: ReactNode }>): ReactNode {
  const opacity = useEntrance(0, 1);
  return (
    <Animated.View style={{ opacity }}>
      <Divider />
      {note}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ flexGrow: 1, gap: 6, padding: 8 }}
      >
        {children}
      </ScrollView>
    </Animated.View>
  );
}

interface DepartureRowProps {
  /** The list recycles rows. A row collapses when this changes. */
  id: string;
  summary: ReactNode;
  caption: string;
  /** That of the lead fare. */
  verdict: Verdict;
  /** Says what expanding shows, such as "3 fares". */
  expandLabel: string;
  leadTile: ReactNode;
  renderNote?(): ReactNode;
  renderTiles(): ReactNode;
}

/** One flight or train. Its lead fare books at once, and a press on the rest shows all fares side by side. */
export function DepartureRow({ id, summary, caption, expandLabel, ...props }: DepartureRowProps): ReactNode {
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [id]);
  const isNarrow = useIsNarrow();
  const points = describePoints(useTranslation(), props.verdict);

  function toggleFares(): void {
    playSelectionHaptic();
    setIsExpanded(!isExpanded);
  }

  return (
    <Card className="gap-0 p-0">
      <View className={isNarrow ? 'gap-2 px-3 pt-2.5' : 'flex-row gap-3 pl-3 pr-2 pt-2'}>
        <Touchable
          aria-expanded={isExpanded}
          onPress={toggleFares}
          className={isNarrow ? 'gap-1' : 'flex-1 gap-1'}
        >
          {summary}
        </Touchable>
        {props.leadTile}
      </View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={toggleFares}
        className="flex-row items-center pb-2.5 pl-3 pr-2 pt-1.5"
      >
        <View className="flex-1 flex-row flex-wrap gap-x-2 pr-2">
          <Text numberOfLines={1} adjustsFontSizeToFit className="shrink text-caption text-muted">
            {caption}
          </Text>
          {points && (
            <Text
              numberOfLines={1}
              adjustsFontSizeToFit
              className="shrink font-medium text-caption text-accent-text"
            >
              {points}
            </Text>
          )}
        </View>
        <Text className="font-medium text-caption text-primary">{expandLabel}</Text>
        <Icon name={isExpanded ? 'expand-less' : 'expand-more'} size={16} color="primary" />
      </Touchable>
      {isExpanded && <FarePanel note={props.renderNote?.()}>{props.renderTiles()}</FarePanel>}
    </Card>
  );
}
