import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RulesGate } from '../../hooks/community/useRulesGate';
import { Button, ListRow, Notice, Sheet } from '../kit';

const RULES = [
  { name: 'kind', icon: 'hand-heart-outline' },
  { name: 'honest', icon: 'bullhorn-outline' },
  { name: 'safe', icon: 'shield-car' },
  { name: 'private', icon: 'eye-off-outline' },
] as const;

export function RulesSheet({ rules }: { rules: RulesGate }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('community.rules.title')}
      open={rules.isOpen}
      onClose={rules.close}
      footer={
        rules.accept && (
          <Button label={t('community.rules.accept')} busy={rules.isAccepting} onPress={rules.accept} />
        )
      }
    >
      <View className="px-1">
        {RULES.map(({ name, icon }) => (
          <ListRow
            key={name}
            flush
            icon={icon}
            title={t(`community.rules.${name}.title`)}
            detail={t(`community.rules.${name}.detail`)}
          />
        ))}
      </View>
      <Notice icon="flag-outline" message={t('community.rules.consequence')} />
    </Sheet>
  );
}
