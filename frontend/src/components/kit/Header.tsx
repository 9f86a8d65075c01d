import { useIsFocused, type Href } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';
import { goBack } from '../../utils/navigation';
import { IconButton } from './Button';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  /** The title is a name or holds people's own words, which the rounded face cannot always write. */
  plainTitle?: boolean;
  /** Where Back leads when there is no history, or what it does instead. `false` shows no Back. */
  back?: Href | (() => void) | false;
  actions?: ReactNode;
}

/** Makes Android's Back button take the same step back inside a screen as the arrow does. */
function AndroidBack({ onBack }: { onBack: () => void }): null {
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    const listening = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listening.remove();
  }, [focused, onBack]);
  return null;
}

export function Header({ title, plainTitle, back, actions }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const atRoot = back === false;
  return (
    <View
      className="min-h-[60px] flex-row items-center gap-0.5 pr-2"
      style={{ paddingLeft: atRoot ? 16 : 6 }}
    >
      {!atRoot && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={typeof back === 'function' ? back : () => goBack(back)}
        />
      )}
      <Text
        role="heading"
        variant={plainTitle ? 'title' : atRoot ? 'headline' : 'screenTitle'}
        colour="primary"
        numberOfLines={2}
        fill
      >
        {title}
      </Text>
      {actions}
      {typeof back === 'function' && Platform.OS === 'android' && <AndroidBack onBack={back} />}
    </View>
  );
}
