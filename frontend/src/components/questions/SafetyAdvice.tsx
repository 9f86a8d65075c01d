import type { DangerSign, QuestionCategory } from '@chageun/domain/contracts/symptoms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { device } from '../../device';
import { toast } from '../../stores/feedback';
import { Button, Card, Icon, Text } from '../kit';

const FIRE_RISKS: DangerSign[] = ['smoke', 'fuel_smell', 'high_voltage'];

/** Names the signs to watch for in one kind of trouble. */
export function SafetyCaution({ category }: { category: QuestionCategory }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card size="row" ground="errorContainer" style={styles.caution}>
      <Icon name="alert-octagon-outline" size={20} colour="error" />
      <Text colour="error" fill style={styles.words}>
        <Text variant="strong" colour="error" style={styles.words}>
          {t(`questions.safety.caution.${category}`)}
        </Text>{' '}
        {t('questions.safety.otherwise')}
      </Text>
    </Card>
  );
}

/** Fixed words that ship with the app, so they need neither a connection nor an engineer. */
export function SafetyAdvice({ signs }: { signs: readonly DangerSign[] }): ReactElement {
  const { t } = useTranslation();
  const callFireService = (): void =>
    void device()
      .dialler.dial('119')
      .catch(() => toast.error(t('questions.safety.cannotCall')));
  return (
    <View role="alert" aria-live="assertive">
      <Card size="row" ground="errorContainer" style={styles.advice}>
        <View className="flex-row items-center gap-2">
          <Icon name="alert-octagon" size={24} colour="error" />
          <Text variant="subtitle" colour="error" fill>
            {t('questions.safety.title')}
          </Text>
        </View>
        {signs.map((sign) => (
          <Text key={sign} variant="strong" style={styles.words}>
            {t(`questions.safety.sign.${sign}`)}
          </Text>
        ))}
        <Text
          style={styles.words}
        >{`${t('questions.safety.steps')} ${t('questions.safety.whoToCall')}`}</Text>
        {signs.some((sign) => FIRE_RISKS.includes(sign)) && (
          <Button
            small
            kind="outline"
            icon="phone"
            label={t('questions.safety.call')}
            onPress={callFireService}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  caution: { flexDirection: 'row', padding: 12, gap: 8 },
  advice: { padding: 14, gap: 8 },
  words: { fontSize: 14, lineHeight: 20 },
});
