import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';
import { TOUCH_TARGET } from '../../theme/sizes';
import { usePalette } from '../../theme/usePalette';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { BareInput } from './TextField';

interface SearchFieldProps extends TextInputProps {
  /** Also the field's name for a screen reader. */
  placeholder: string;
  value: string;
  onChangeText: (typed: string) => void;
  trailing?: ReactNode;
}

export function SearchField({ trailing, ...input }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View
      className="flex-row items-center gap-2 rounded-2xl border pl-3 pr-0.5"
      style={{ backgroundColor: palette.card, borderColor: palette.disc }}
    >
      <Icon name="magnify" colour="text" />
      <BareInput
        aria-label={input.placeholder}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={100}
        {...input}
        style={{ minHeight: TOUCH_TARGET }}
      />
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          colour="outline"
          label={t('common.clear')}
          onPress={() => input.onChangeText('')}
        />
      )}
      {trailing}
    </View>
  );
}
