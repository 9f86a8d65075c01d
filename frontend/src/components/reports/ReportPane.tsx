import type { Model } from '@chageun/domain/contracts/catalogue';
import type { ReportWithRecord } from '@chageun/domain/contracts/lookup-reports';
import { type ReactElement, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWideScreen } from '../../hooks/common/useWideScreen';
import { useModels } from '../../hooks/garage/useModels';
import { useReportDecision } from '../../hooks/reports/useReportDecision';
import { useReport } from '../../hooks/reports/useReports';
import { OptionalSpecFields, SpecFields } from '../garage/SpecFields';
import { Button, FormField, Loaded, Screen, ScrollBody, SectionTitle, Sheet } from '../kit';
import { ReportStatusPill } from './ReportStatusPill';
import { RecordCard, ReportOutcome, ReportSummary } from './ReportSummary';

interface DecisionProps {
  report: ReportWithRecord;
  models: Model[];
  onDecided: () => void;
}

function DecisionForm({ report, models, onDecided }: DecisionProps): ReactElement {
  const { t } = useTranslation();
  const decision = useReportDecision(report, models, onDecided);
  const [isAskingWhy, setAskingWhy] = useState(false);
  return (
    <ScrollBody
      footer={
        <View className="w-full max-w-[460px] flex-row gap-2.5 self-end">
          <Button kind="tonal" label={t('reports.staff.reject')} onPress={() => setAskingWhy(true)} />
          <Button fill label={t('reports.staff.fix')} busy={decision.isFixing} onPress={decision.fix} />
        </View>
      }
    >
      <View className="flex-row flex-wrap gap-x-5 gap-y-3">
        <View className="shrink grow basis-80 gap-3">
          <ReportSummary report={report} />
          {report.record && (
            <>
              <SectionTitle title={t('reports.staff.current')} />
              <RecordCard record={report.record} />
            </>
          )}
        </View>
        <View className="shrink grow basis-80 gap-3">
          <SectionTitle title={t('reports.staff.corrected')} />
          <FormProvider {...decision.specForm}>
            <SpecFields />
            <OptionalSpecFields />
          </FormProvider>
        </View>
      </View>
      <Sheet
        title={t('reports.staff.rejectTitle')}
        open={isAskingWhy}
        onClose={() => setAskingWhy(false)}
        footer={
          <Button
            label={t('reports.staff.rejectTitle')}
            busy={decision.isRejecting}
            onPress={decision.reject}
          />
        }
      >
        <FormField
          multiline
          autoFocus
          control={decision.reasonForm.control}
          name="reason"
          label={t('reports.staff.reason')}
        />
      </Sheet>
    </ScrollBody>
  );
}

interface ReportPaneProps {
  id: string;
  onBack: () => void;
  onDecided: () => void;
}

/** One report as an engineer sees it. */
export function ReportPane({ id, onBack, onDecided }: ReportPaneProps): ReactElement {
  const { t } = useTranslation();
  const wide = useWideScreen();
  const query = useReport(id);
  const catalogue = useModels();
  return (
    <Screen
      wide
      scrolls={false}
      title={t('reports.one')}
      back={!wide && onBack}
      actions={query.data && <ReportStatusPill status={query.data.status} />}
    >
      <Loaded inset query={query}>
        {(report) =>
          report.status === 'open' ? (
            <Loaded inset query={catalogue}>
              {(models) => <DecisionForm report={report} models={models} onDecided={onDecided} />}
            </Loaded>
          ) : (
            <ScrollBody>
              <View className="max-w-[560px] gap-3">
                <ReportSummary report={report} />
                <ReportOutcome report={report} />
              </View>
            </ScrollBody>
          )
        }
      </Loaded>
    </Screen>
  );
}
