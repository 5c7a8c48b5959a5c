import { type ReactNode, useState } from 'react';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { TextEditSheet } from '@/components/form/text-edit-sheet';
import { Header } from '@/components/header';
import { ListRow, RowGroup } from '@/components/list-row';
import { QueryContent } from '@/components/query-content';
import { BottomBar, Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { Section } from '@/components/section';
import { EmptyState } from '@/components/states';
import { DOCUMENT_TYPES } from '@/features/travellers/document-types';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { DocumentCard, PrivacyNotice } from './document-card';
import { useTravellerDetails, useUpdateTravellerDetails } from './queries';

export function TravellerDetailsScreen({ navigation }: ScreenProps<'TravellerDetails'>): ReactNode {
  const { t } = useTranslation();
  const query = useTravellerDetails();
  const updateDetails = useUpdateTravellerDetails();
  const [isEditingMobile, setIsEditingMobile] = useState(false);
  const storedTypes = query.data?.documents.map((document) => document.type);
  const missingType = storedTypes && DOCUMENT_TYPES.find((type) => !storedTypes.includes(type));

  return (
    <Screen header={<Header title={t('profile.details.title')} />}>
      <QueryContent query={query}>
        {(details) => (
          <ScrollContent onRefresh={query.refetch}>
            <PrivacyNotice />
            <RowGroup>
              <ListRow
                icon="smartphone"
                title={t('profile.details.mobile')}
                subtitle={details.masked_mobile ?? t('profile.details.notAdded')}
                onPress={() => setIsEditingMobile(true)}
              />
            </RowGroup>
            <Section title={t('profile.details.documents')}>
              {details.documents.map((document) => (
                <DocumentCard key={document.type} document={document} />
              ))}
              {details.documents.length === 0 && (
                <Card className="p-0">
                  <EmptyState
                    icon="badge"
                    title={t('profile.details.emptyTitle')}
                    message={t('profile.details.emptyMessage')}
                  />
                </Card>
              )}
            </Section>
          </ScrollContent>
        )}
      </QueryContent>
      {missingType && (
        <BottomBar>
          <Button
            icon="add"
            title={t('profile.details.add')}
            onPress={() => navigation.navigate('DocumentForm', { type: missingType })}
          />
        </BottomBar>
      )}
      {isEditingMobile && (
        <TextEditSheet
          title={t('profile.details.contact')}
          field={{
            label: t('profile.details.mobile'),
            hint: t('profile.details.mobileHint'),
            inputMode: 'tel',
            autoComplete: 'tel',
          }}
          mutation={updateDetails}
          createBody={(mobile) => ({ mobile })}
          onClose={() => setIsEditingMobile(false)}
        />
      )}
    </Screen>
  );
}
