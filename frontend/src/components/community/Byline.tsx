import type { Writing } from '@chageun/domain/contracts/community';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type Tone, TONES } from '../../theme/tones';
import { usePalette } from '../../theme/usePalette';
import { formatAgo } from '../../utils/dates';
import { dotted } from '../../utils/format';
import { IconDisc, Text } from '../kit';

const AVATAR_SIZE = 36;
const AVATAR_TONES: Tone[] = ['info', 'chosen', 'success'];

/** A member's first letter, in a colour that stays theirs. */
export function Avatar({ id, name }: { id: string | null; name: string | null }): ReactElement {
  const palette = usePalette();
  if (!id || !name) return <IconDisc name="account-outline" size={AVATAR_SIZE} tone="neutral" />;
  const { fill, ink } = TONES[AVATAR_TONES[parseInt(id.slice(0, 2), 16) % AVATAR_TONES.length] ?? 'info'];
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: AVATAR_SIZE, height: AVATAR_SIZE, backgroundColor: palette[fill] }}
    >
      <Text variant="strong" colour={ink} allowFontScaling={false}>
        {[...name][0]?.toUpperCase()}
      </Text>
    </View>
  );
}

interface BylineProps {
  writing: Writing;
  /** Comes before the time. */
  note?: string | false;
  children?: ReactNode;
}

export function Byline({ writing, note, children }: BylineProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2.5">
      <Avatar id={writing.authorId} name={writing.authorName} />
      <View className="flex-1">
        <Text variant="smallStrong" colour={writing.authorId ? 'text' : 'muted'} numberOfLines={1}>
          {writing.authorName ?? t('community.deletedUser')}
        </Text>
        <Text variant="caption" colour="muted">
          {dotted(note, formatAgo(writing.createdAt), writing.edited && t('community.edited'))}
        </Text>
      </View>
      {children}
    </View>
  );
}
