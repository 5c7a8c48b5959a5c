import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import type { WebhookEventType } from '@/api/schema';
import { Card } from '@/components/card';
import { Chip, ChipGroup } from '@/components/chip';
import { Section } from '@/components/section';
import { useTranslation } from '@/locales/use-translation';

import { EVENT_GROUPS, filterEvents, type IntegrationValues } from './form-values';

interface EventsFieldProps {
  control: Control<IntegrationValues>;
  availableEvents: WebhookEventType[];
}

export function EventsField({ control, availableEvents }: EventsFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value: selectedEvents, onChange } = useController({ control, name: 'events' }).field;
  const areAllSelected = selectedEvents.length === availableEvents.length;
  function toggleEvent(toggledEvent: WebhookEventType): void {
    onChange(availableEvents.filter((event) => selectedEvents.includes(event) !== (event === toggledEvent)));
  }
  return (
    <Section
      title={t('integrations.editor.events')}
      action={{
        title: t(areAllSelected ? 'common.clear' : 'integrations.editor.selectAll'),
        onPress: () => onChange(areAllSelected ? [] : availableEvents),
      }}
    >
      <Card>
        {EVENT_GROUPS.map((group) => (
          <ChipGroup key={group} label={t(`integrations.groups.${group}`)}>
            {filterEvents(availableEvents, [group]).map((event) => (
              <Chip
                key={event}
                label={t(`integrations.events.${event}`)}
                icon={selectedEvents.includes(event) ? 'check' : 'add'}
                isSelected={selectedEvents.includes(event)}
                onPress={() => toggleEvent(event)}
              />
            ))}
          </ChipGroup>
        ))}
      </Card>
    </Section>
  );
}
