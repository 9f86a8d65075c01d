import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../theme/icons';
import { RADIUS, TOUCH_TARGET } from '../../theme/sizes';
import { TONES, type Tone } from '../../theme/tones';
import { usePalette } from '../../theme/usePalette';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  /** Makes the whole notice a link, with a chevron. */
  onPress?: () => void;
}

const USUAL_ICONS: Partial<Record<Tone, IconName>> = {
  warning: 'alert-circle-outline',
  error: 'alert-octagon-outline',
  success: 'check-circle-outline',
};

export function Notice({ message, title, tone = 'info', icon, action, onPress }: NoticeProps): ReactElement {
  const { fill, ink } = TONES[tone];
  const style = [styles.notice, { backgroundColor: usePalette()[fill] }];
  const content = (
    <>
      <Icon name={icon ?? USUAL_ICONS[tone] ?? 'information-outline'} size={20} colour={ink} />
      <View className="flex-1 py-2.5">
        {title !== undefined && (
          <Text variant="strong" colour={ink} style={styles.words}>
            {title}
          </Text>
        )}
        <Text colour={ink} style={styles.words}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="strong" colour={ink} style={styles.words}>
            {action.label}
          </Text>
        </Touchable>
      )}
      {onPress && <Icon name="chevron-right" size={20} colour={ink} />}
    </>
  );
  if (onPress)
    return (
      <Touchable onPress={onPress} style={style}>
        {content}
      </Touchable>
    );
  return (
    <View role={tone === 'error' ? 'alert' : undefined} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    borderRadius: RADIUS.row,
  },
  words: { fontSize: 14, lineHeight: 20 },
  action: {
    minHeight: TOUCH_TARGET,
    maxWidth: '40%',
    justifyContent: 'center',
    paddingHorizontal: 8,
    marginRight: -6,
    borderRadius: RADIUS.control,
  },
});
