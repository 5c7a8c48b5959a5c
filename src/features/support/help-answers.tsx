import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { RowGroup } from '@/components/list-row';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useTranslation } from '@/locales/use-translation';

import { searchAnswers } from './search-answers';

/** One answer is expanded at a time: at first, the best match of a non-empty `search`. */
export function HelpAnswers({ search = '' }: { search?: string }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const answers = searchAnswers(translator, search);
  const [expandedId, setExpandedId] = useState(search ? answers[0]?.id : undefined);
  if (answers.length === 0) {
    return (
      <EmptyState
        icon="search-off"
        title={t('support.help.emptyTitle')}
        message={t('support.help.emptyMessage')}
      />
    );
  }
  return (
    <RowGroup>
      {answers.map(({ id, question, answer }) => (
        <View key={id}>
          <Touchable
            aria-expanded={id === expandedId}
            onPress={() => setExpandedId(id === expandedId ? undefined : id)}
            className="min-h-[52px] flex-row items-center gap-3 px-4 py-3"
          >
            <Text className="flex-1 font-medium text-row">{question}</Text>
            <Icon name={id === expandedId ? 'expand-less' : 'expand-more'} />
          </Touchable>
          {id === expandedId && <Text className="px-4 pb-4 text-muted">{answer}</Text>}
        </View>
      ))}
    </RowGroup>
  );
}
