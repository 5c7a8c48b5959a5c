import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text';

/** The requester's own words. Renders nothing without a `reason`. */
export function RequestReason({
  label,
  reason,
}: {
  label: string;
  reason: string | null | undefined;
}): ReactNode {
  if (!reason) return null;
  return (
    <View accessible className="gap-0.5 border-l-2 border-accent pl-3">
      <Text className="text-caption text-muted">{label}</Text>
      <Text className="text-row">{reason}</Text>
    </View>
  );
}
