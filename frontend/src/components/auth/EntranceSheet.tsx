import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../i18n';
import { setPreferences } from '../../stores/preferences';
import { PHONE_COLUMN } from '../../theme/sizes';
import { usePalette } from '../../theme/usePalette';
import { Button, CarDrawing, Text } from '../kit';

export function EntranceSheet({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const otherLocale = useLocale() === 'ko' ? 'en' : 'ko';
  return (
    <View className="flex-1" style={{ backgroundColor: palette.brightPage, paddingTop: insets.top }}>
      <KeyboardAwareScrollView
        bottomOffset={110}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.column}
      >
        <View className="grow-[2] items-center justify-center gap-1 pb-8 pt-12">
          <CarDrawing width={156} />
          <Text variant="wordmark" colour="primary" maxFontSizeMultiplier={1}>
            {t('common.appName')}
          </Text>
          <Text colour="muted">{t('common.tagline')}</Text>
        </View>
        <View
          className="grow-[5] gap-4 rounded-t-[50px] border-2 border-b-0 px-6 pt-9"
          style={{
            backgroundColor: palette.page,
            borderColor: palette.disc,
            paddingBottom: insets.bottom + 20,
          }}
        >
          <Text role="heading" variant="headline" colour="secondary">
            {title}
          </Text>
          {children}
          <View className="grow items-center justify-end">
            <Button
              small
              kind="text"
              icon="translate"
              label={t('auth.otherLanguage')}
              onPress={() => void setPreferences({ locale: otherLocale })}
            />
          </View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, width: '100%', maxWidth: PHONE_COLUMN, alignSelf: 'center' },
});
