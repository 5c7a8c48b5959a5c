import type { PropsWithChildren, ReactNode } from 'react';

import { useIsOnline } from '@/api/use-is-online';
import { Button } from '@/components/button';
import { Card } from '@/components/card';

interface SearchFormProps extends PropsWithChildren {
  submitTitle: string;
  onSubmit(): void;
}

/** The card of a search screen. `children` are its fields. */
export function SearchForm({ submitTitle, onSubmit, children }: SearchFormProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <Card>
      {children}
      <Button variant="accent" icon="search" title={submitTitle} isDisabled={!isOnline} onPress={onSubmit} />
    </Card>
  );
}
