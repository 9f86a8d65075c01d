import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import licences from '../../../assets/licences.json';
import { Notice, Screen } from '../../components/kit';
import { LicenceCard } from '../../components/settings/LicenceCard';

export default function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('legal.licences.title')}>
      <Notice icon="heart-outline" message={t('legal.licences.intro')} />
      {licences.map((group) => (
        <LicenceCard key={group.licence} {...group} />
      ))}
    </Screen>
  );
}
