import { Fragment, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/avatar';
import type { LabelledValue } from '@/components/detail-row';
import { TextEditSheet } from '@/components/form/text-edit-sheet';
import { HeaderBand, HeaderButton } from '@/components/header';
import { Text } from '@/components/text';
import { BAR_LABEL_PROPS, MAX_BAR_FONT_SCALE } from '@/components/text-scale';
import { useTranslation } from '@/locales/use-translation';
import { useProfile } from '@/session/profile-context';

import { useUpdateProfile } from './queries';

/** Two or three figures side by side, inside the header band. */
function FigureStrip({ figures }: { figures: LabelledValue[] }): ReactNode {
  return (
    <View className="flex-row rounded-card bg-on-header/10 py-3">
      {figures.map(({ label, value }, index) => (
        <Fragment key={label}>
          {index > 0 && <View className="my-1 w-px bg-on-header/20" />}
          <View accessible className="flex-1 items-center gap-0.5 px-1">
            <Text isTabular {...BAR_LABEL_PROPS} className="font-bold text-figure text-on-header">
              {value}
            </Text>
            <Text {...BAR_LABEL_PROPS} className="text-caption text-on-header/75">
              {label}
            </Text>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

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
          <Text
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            className="font-bold text-figure text-on-header"
          >
            {profile.name}
          </Text>
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            className="font-medium text-on-header"
          >
            {[t(`common.roles.${profile.role}`), profile.department].filter(Boolean).join(' · ')}
          </Text>
          <Text numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} className="text-on-header/75">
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
