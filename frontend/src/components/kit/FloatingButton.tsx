import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFeedback } from '../../stores/feedback';
import { RADIUS } from '../../theme/sizes';
import { usePalette } from '../../theme/usePalette';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const RESTING = 16;
const ABOVE_TOAST = 152;

/** Put it last in a view that fills the screen, and pad the list under it by FLOATING_BUTTON_CLEARANCE. */
export function FloatingButton({ label, onPress, icon = 'plus' }: Action): ReactElement {
  const palette = usePalette();
  const lifted = useFeedback((feedback) => feedback.toastShown);
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        styles.button,
        {
          bottom: lifted ? ABOVE_TOAST : RESTING,
          backgroundColor: palette.primaryContainer,
          boxShadow: `0 3px 8px 1px ${palette.shadow}`,
        },
      ]}
    >
      <Icon name={icon} size={26} colour="onPrimaryContainer" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: RESTING,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
});
