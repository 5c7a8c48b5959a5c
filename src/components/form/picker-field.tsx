import { type ReactNode, use, useEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';

import { useTranslation } from '@/locales/use-translation';
import { mergeClasses } from '@/theme/merge-classes';

import { Icon, type IconName } from '../icon';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { Field, FieldError, type FieldProps, getOutlineClasses } from './field';
import { FocusedFieldContext, type ViewElement } from './form-scroll-view';

export interface PickerFieldProps extends FieldProps {
  /** The chosen value, as text. */
  text: string | undefined;
  placeholder?: string;
  icon?: IconName;
  /** `search` is the look of a search card: an icon, and the label inside the box. */
  variant?: 'form' | 'search';
  /** Sets the value of a `search` field in large type. */
  isProminent?: boolean;
  /** Shown at the right of a `search` field. */
  trailing?: ReactNode;
  onPress(): void;
}

/** A field that opens a picker. */
export function PickerField({
  text,
  placeholder,
  icon,
  variant,
  isProminent,
  trailing,
  onPress,
  ...field
}: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const fieldRef = useRef<ViewElement>(null);
  const setFocusedField = use(FocusedFieldContext);
  // A picker cannot take the focus, which is what scrolls a refused text field into view.
  useEffect(() => {
    if (!field.error) return;
    setFocusedField(fieldRef.current);
    return () => setFocusedField(null);
  }, [field.error, setFocusedField]);
  const shownText = text || placeholder || t('common.choose');
  const controlProps = {
    'aria-label': `${field.label}: ${shownText}`,
    onPress: () => {
      Keyboard.dismiss();
      onPress();
    },
  };

  if (variant === 'search') {
    return (
      <View ref={fieldRef} className={mergeClasses('gap-1.5', field.className)}>
        <Touchable
          {...controlProps}
          className={mergeClasses(
            getOutlineClasses(field),
            'min-h-[60px] gap-3 py-2',
            !field.error && 'border-border',
          )}
        >
          {icon && <Icon name={icon} color="primary" />}
          <View className="flex-1">
            <Text className="text-caption text-muted">{field.label}</Text>
            <Text
              className={mergeClasses(
                'font-semibold text-row',
                text ? isProminent && 'font-bold text-figure' : 'font-medium text-muted',
              )}
            >
              {shownText}
            </Text>
          </View>
          {trailing}
        </Touchable>
        <FieldError error={field.error} />
      </View>
    );
  }
  return (
    <Field ref={fieldRef} {...field}>
      <Touchable {...controlProps} className={getOutlineClasses(field)}>
        <Text className={mergeClasses('flex-1 py-3 text-button', !text && 'text-muted')}>{shownText}</Text>
        <Icon name={icon ?? 'expand-more'} />
      </Touchable>
    </Field>
  );
}
