import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWideScreen } from '../../hooks/common/useWideScreen';
import { PHONE_COLUMN, RADIUS } from '../../theme/sizes';
import { usePalette } from '../../theme/usePalette';
import { IconButton, type Action } from './Button';
import { ListRow } from './ListRow';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface SheetProps {
  title: string;
  open: boolean;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  /** Keeps one height and does not scroll, for content with a search field and a list of its own. */
  tall?: boolean;
}

/** Sits at the bottom of a phone and in the middle of a wide screen. Its content is outside the router's context. */
export function Sheet({ title, open, onClose, children, footer, tall }: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const wide = useWideScreen();
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  if (!open) return null;
  return (
    <Overlay label={title} onClose={onClose} place={wide ? 'center' : 'flex-end'}>
      <View
        style={[
          styles.sheet,
          wide && styles.floating,
          tall && { height: height * 0.85 },
          { backgroundColor: palette.page, paddingBottom: bottom + 12 },
        ]}
      >
        <View className="flex-row items-center pb-1 pl-5 pr-2 pt-3">
          <Text role="heading" variant="subtitle" fill>
            {title}
          </Text>
          <IconButton icon="close" colour="muted" label={t('common.close')} onPress={onClose} />
        </View>
        {tall ? (
          <View className="flex-1" style={styles.content}>
            {children}
          </View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer ? <View className="gap-2 px-4 pt-2">{footer}</View> : null}
      </View>
    </Overlay>
  );
}

export interface MenuAction extends Action {
  detail?: string;
  destructive?: boolean;
}

/** A menu. Entries that are `false` are left out. */
export function ActionSheet({
  actions,
  ...sheet
}: Pick<SheetProps, 'title' | 'open' | 'onClose'> & {
  actions: readonly (MenuAction | false)[];
}): ReactElement {
  return (
    <Sheet {...sheet}>
      <View className="px-1">
        {actions
          .filter((action) => action !== false)
          .map(({ label, detail, icon, destructive, onPress }) => (
            <ListRow
              key={label}
              flush
              title={label}
              detail={detail}
              icon={icon}
              tone={destructive ? 'error' : undefined}
              onPress={() => {
                sheet.onClose();
                onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: PHONE_COLUMN,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    pointerEvents: 'auto',
  },
  floating: { borderRadius: RADIUS.sheet },
  content: { gap: 12, paddingHorizontal: 16, paddingVertical: 4 },
});
