import { parsePlate } from '@chageun/domain/rules/plate';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReportForm } from '../../components/reports/ReportForm';

export default function NewReportScreen(): ReactElement {
  const address = useLocalSearchParams<{ plate?: string; returnedModel?: string }>();
  const plate = parsePlate(String(address.plate));
  if (!plate) return <Redirect href="/cars/add" />;
  return <ReportForm key={plate} plate={plate} returnedModel={address.returnedModel ?? ''} />;
}
