import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/use-is-online';
import { Button } from '@/components/button';
import { Card } from '@/components/card';

interface SearchFormProps extends PropsWithChildren {
  submitTitle: string;
  onSubmit(): void;
}

/** The first card of a `ScrollContent`, with the lower end of the header band behind it. */
export function SearchCard({ className, children }: PropsWithChildren<{ className?: string }>): ReactNode {
  return (
    <View>
      <View className="absolute -left-4 -right-4 -top-4 h-20 bg-header" />
      <Card className={className}>{children}</Card>
    </View>
  );
}

/** `children` are the fields. */
export function SearchForm({ submitTitle, onSubmit, children }: SearchFormProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <SearchCard>
      {children}
      <Button variant="accent" icon="search" title={submitTitle} isDisabled={!isOnline} onPress={onSubmit} />
    </SearchCard>
  );
}
