import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import type { PolicyView } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Header } from '@/components/header';
import { ListRow, RowGroup } from '@/components/list-row';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { useTranslation } from '@/locales/use-translation';

import { PolicyForm } from './editor/policy-form';
import { PolicyRow } from './editor/policy-row';
import { ScopeSheet } from './editor/scope-sheet';
import { usePolicies } from './queries';

function GradePolicies({ policies }: { policies: PolicyView[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isAdding, setIsAdding] = useState(false);

  function openPolicy({ id }: PolicyView): void {
    setIsAdding(false);
    navigation.navigate('GradePolicyEditor', { policyId: id });
  }

  const rows = (
    <RowGroup>
      {policies.map((policy) => (
        <PolicyRow key={policy.id} policy={policy} onPress={() => openPolicy(policy)} />
      ))}
      <ListRow
        icon="add"
        title={t('policies.add')}
        subtitle={t('policies.addHint')}
        onPress={() => setIsAdding(true)}
      />
    </RowGroup>
  );
  return (
    <>
      {policies.length > 0 ? (
        <>
          <Section title={t('policies.byGrade')}>{rows}</Section>
          <Section title={t('policies.defaultName')}>
            <Banner tone="primary" message={t('policies.defaultNote')} />
          </Section>
        </>
      ) : (
        <>
          <Banner tone="primary" message={t('admin.policy.note')} />
          {rows}
        </>
      )}
      {isAdding && <ScopeSheet onSaved={openPolicy} onClose={() => setIsAdding(false)} />}
    </>
  );
}

/** Edits the default policy, and leads to the others. */
export function PolicyEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePolicies();
  return (
    <Screen header={<Header title={t('admin.policy.title')} />}>
      <QueryContent query={query}>
        {([defaultPolicy, ...others]) =>
          defaultPolicy && <PolicyForm policy={defaultPolicy} header={<GradePolicies policies={others} />} />
        }
      </QueryContent>
    </Screen>
  );
}
