import { type Decision, FLAG_REASONS, type ModerationCase } from '@chageun/domain/contracts/moderation';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCaseDecision } from '../../hooks/community/useModeration';
import { Button, Card, DetailRow, Pill, Text } from '../kit';
import { PhotoStrip } from '../photos/PhotoStrip';
import { Byline } from './Byline';

/** A reported post or comment, with why it was reported and the two things an engineer can do. */
export function CaseCard({ reported }: { reported: ModerationCase }): ReactElement {
  const { t } = useTranslation();
  const deciding = useCaseDecision(reported);
  const { kind, title, visibility, reasons } = reported;
  const buttonFor = (decision: Decision): Omit<ComponentProps<typeof Button>, 'label'> => ({
    fill: true,
    small: true,
    busy: deciding.isPending && deciding.variables === decision,
    onPress: () => deciding.mutate(decision),
  });
  const worded = (reason: string): string => {
    const offered = FLAG_REASONS.find((name) => name === reason);
    return offered ? t(`community.flag.reasons.${offered}`) : reason;
  };
  return (
    <Card testID="case">
      <View className="flex-row flex-wrap gap-x-6 gap-y-3">
        <View className="shrink grow-[3] basis-72 gap-2">
          <Byline writing={reported} note={t(`community.${kind}.title`)}>
            {visibility !== 'visible' && (
              <Pill tone="warning" icon="eye-off-outline" label={t(`community.visibility.${visibility}`)} />
            )}
          </Byline>
          {kind === 'post' && <Text variant="subtitle">{title}</Text>}
          <Text selectable>{reported.body}</Text>
          {kind === 'comment' && (
            <Text variant="small" colour="muted">
              {t('community.staff.commentOn', { title })}
            </Text>
          )}
          <PhotoStrip urls={reported.images} />
        </View>
        <View className="shrink grow basis-60 gap-3">
          <Card size="row" ground="page" style={{ gap: 4, padding: 12 }}>
            <Text variant="strong">{t('community.staff.reportCount', { count: reasons.length })}</Text>
            {[...new Set(reasons)].map((reason) => (
              <DetailRow
                key={reason}
                label={worded(reason)}
                value={reasons.filter((given) => given === reason).length}
              />
            ))}
          </Card>
          <View className="flex-row gap-2.5">
            <Button
              kind="tonal"
              label={t(visibility === 'visible' ? 'community.staff.keep' : 'community.staff.restore')}
              {...buttonFor('restore')}
            />
            {visibility !== 'removed' && (
              <Button kind="danger" label={t('community.staff.remove')} {...buttonFor('remove')} />
            )}
          </View>
        </View>
      </View>
    </Card>
  );
}
