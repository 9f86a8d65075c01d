import type { Post } from '@chageun/domain/contracts/community';
import { carName } from '@chageun/domain/rules/car-names';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocale } from '../../i18n';
import { Pill } from '../kit';

export function PostTags({
  post: { model, modelEn, solved, visibility },
}: {
  post: Post;
}): ReactElement | null {
  const { t } = useTranslation();
  const locale = useLocale();
  if (model === null && !solved && visibility === 'visible') return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {visibility !== 'visible' && (
        <Pill tone="warning" icon="eye-off-outline" label={t(`community.visibility.${visibility}`)} />
      )}
      {model !== null && <Pill label={carName({ model, modelEn }, locale)} />}
      {solved && <Pill tone="success" icon="check" label={t('community.solved')} />}
    </View>
  );
}
