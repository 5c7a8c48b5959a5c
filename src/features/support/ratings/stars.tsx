import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { playSelectionHaptic } from '@/lib/haptics';
import { useTranslation } from '@/locales/use-translation';

const SCORES = [1, 2, 3, 4, 5];
const SCORE_NAMES = ['veryPoor', 'poor', 'fair', 'good', 'excellent'] as const;

function Star({ isFilled, size }: { isFilled: boolean; size: number }): ReactNode {
  return (
    <Icon
      name={isFilled ? 'star' : 'star-border'}
      size={size}
      color={isFilled ? 'accent-text' : 'input-border'}
    />
  );
}

export function Stars({ score, size = 18 }: { score: number; size?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('support.rating.stars', { count: score })} className="flex-row">
      {SCORES.map((value) => (
        <Star key={value} isFilled={value <= score} size={size} />
      ))}
    </View>
  );
}

/** A `score` of 0 means that none is selected. */
export function StarInput({ score, onChange }: { score: number; onChange(score: number): void }): ReactNode {
  const { t } = useTranslation();
  const scoreName = SCORE_NAMES[score - 1];
  function selectScore(value: number): void {
    playSelectionHaptic();
    onChange(value);
  }
  return (
    <View className="items-center gap-1">
      <View role="radiogroup" className="flex-row">
        {SCORES.map((value) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={t('support.rating.stars', { count: value })}
            aria-checked={value === score}
            onPress={() => selectScore(value)}
            className="h-12 w-12 items-center justify-center"
          >
            <Star isFilled={value <= score} size={36} />
          </Touchable>
        ))}
      </View>
      {scoreName && <Text className="font-semibold text-row">{t(`support.rating.scores.${scoreName}`)}</Text>}
    </View>
  );
}
