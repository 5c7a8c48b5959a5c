import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/use-is-online';
import { Button } from '@/components/button';
import { Card } from '@/components/card';

interface SearchFormProps extends PropsWithChildren {
  submitTitle: string;
  onSubmit(): void;
}

/** The card of a search screen, which overlaps the header band. `children` are its fields. */
export function SearchForm({ submitTitle, onSubmit, children }: SearchFormProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <View>
      <View className="absolute -left-4 -right-4 -top-4 h-20 bg-header" />
      <Card>
        {children}
        <Button
          variant="accent"
          icon="search"
          title={submitTitle}
          isDisabled={!isOnline}
          onPress={onSubmit}
        />
      </Card>
    </View>
  );
}
