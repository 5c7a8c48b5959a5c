import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/avatar';
import type { LabelledValue } from '@/components/detail-row';
import { TextEditSheet } from '@/components/form/text-edit-sheet';
import { HeaderBand, HeaderButton } from '@/components/header';
import { Text } from '@/components/text';
import { useProfile } from '@/features/auth/profile-context';
import { useTranslation } from '@/locales/use-translation';

import { FigureStrip } from './figure-strip';
import { useUpdateProfile } from './queries';

export function ProfileHeader({ figures }: { figures: LabelledValue[] }): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const [isEditingName, setIsEditingName] = useState(false);
  return (
    <HeaderBand className="gap-4 py-4">
      <View className="flex-row items-center gap-3">
        <Avatar name={profile.name} size="header" />
        <View className="flex-1">
          <Text role="heading" numberOfLines={2} className="font-bold text-figure text-on-header">
            {profile.name}
          </Text>
          <Text numberOfLines={1} className="font-medium text-on-header">
            {[t(`common.roles.${profile.role}`), profile.department].filter(Boolean).join(' · ')}
          </Text>
          <Text numberOfLines={1} className="text-on-header/75">
            {profile.company.name}
          </Text>
        </View>
        <HeaderButton icon="edit" label={t('profile.editName')} onPress={() => setIsEditingName(true)} />
      </View>
      <FigureStrip figures={figures} />
      {isEditingName && (
        <TextEditSheet
          title={t('profile.editName')}
          field={{ label: t('profile.name'), hint: t('profile.nameHint'), autoComplete: 'name' }}
          initialText={profile.name}
          mutation={updateProfile}
          createBody={(name) => ({ name })}
          onClose={() => setIsEditingName(false)}
        />
      )}
    </HeaderBand>
  );
}
