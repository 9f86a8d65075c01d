import type { Writing } from '@chageun/domain/contracts/community';
import { FLAG_REASONS, type FlagReason, type WritingKind } from '@chageun/domain/contracts/moderation';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWritingActions } from '../../hooks/community/useWritingActions';
import type { IconName } from '../../theme/icons';
import { ActionSheet, IconButton, type MenuAction } from '../kit';

const REASON_ICON: Record<FlagReason, IconName> = {
  spam: 'bullhorn-outline',
  abuse: 'emoticon-angry-outline',
  unsafe: 'alert-outline',
  privacy: 'card-account-details-outline',
  other: 'dots-horizontal',
};

interface WritingMenuProps {
  kind: WritingKind;
  writing: Writing;
  label: string;
  onEdit: () => void;
  first?: MenuAction | false;
}

/** Edit and delete for the author of a post or comment; report and block for everyone else. */
export function WritingMenu({ kind, writing, label, onEdit, first = false }: WritingMenuProps): ReactElement {
  const { t } = useTranslation();
  const { isOwn, remove, flag, block } = useWritingActions(kind, writing);
  const [shown, setShown] = useState<'actions' | 'reasons' | null>(null);
  const actions: (MenuAction | false)[] = [
    first,
    isOwn &&
      writing.visibility !== 'removed' && {
        icon: 'pencil-outline',
        label: t('common.edit'),
        onPress: onEdit,
      },
    isOwn && { icon: 'trash-can-outline', label: t('common.delete'), destructive: true, onPress: remove },
    !isOwn && { icon: 'flag-outline', label: t('community.flag.action'), onPress: () => setShown('reasons') },
    !isOwn &&
      writing.authorId !== null && {
        icon: 'account-cancel-outline',
        label: t('community.block.action'),
        onPress: block,
      },
  ];
  const reasons = FLAG_REASONS.map((reason) => ({
    icon: REASON_ICON[reason],
    label: t(`community.flag.reasons.${reason}`),
    onPress: () => flag(reason),
  }));
  return (
    <>
      <IconButton
        icon="dots-vertical"
        colour={kind === 'post' ? 'primary' : 'outline'}
        label={label}
        onPress={() => setShown('actions')}
      />
      <ActionSheet
        title={t(shown === 'reasons' ? 'community.flag.title' : `community.${kind}.title`)}
        open={shown !== null}
        onClose={() => setShown(null)}
        actions={shown === 'reasons' ? reasons : actions}
      />
    </>
  );
}
