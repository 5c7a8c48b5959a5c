import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { SupportContacts } from '@/api/schema';
import { Banner } from '@/components/banner';
import { ListRow, RowGroup } from '@/components/list-row';
import { useDevice } from '@/device/device';
import { useTranslation } from '@/locales/use-translation';

export function ContactRows({ contacts }: { contacts: SupportContacts }): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const openChannel = useMutation({
    mutationFn: ({ url }: { url: string; address: string }) => device.openUrl(url),
  });
  const { hotline, hotline_url: hotlineUrl, email, email_url: emailUrl } = contacts;
  if (!hotlineUrl && !emailUrl) return null;
  return (
    <>
      <RowGroup>
        {hotlineUrl && (
          <ListRow
            icon="call"
            tone="success"
            title={t('support.contacts.hotline')}
            subtitle={hotline}
            onPress={() => openChannel.mutate({ url: hotlineUrl, address: hotline })}
          />
        )}
        {emailUrl && (
          <ListRow
            icon="mail"
            title={t('support.contacts.email')}
            subtitle={email}
            onPress={() => openChannel.mutate({ url: emailUrl, address: email })}
          />
        )}
      </RowGroup>
      {openChannel.isError && (
        <Banner
          tone="error"
          message={t('support.contacts.openFailed', { address: openChannel.variables.address })}
        />
      )}
    </>
  );
}
