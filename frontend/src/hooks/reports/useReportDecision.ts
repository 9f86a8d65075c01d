import type { CarSpec, Model } from '@chageun/domain/contracts/catalogue';
import { rejectionSchema, type ReportWithRecord } from '@chageun/domain/contracts/lookup-reports';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { fixReport, rejectReport } from '../../data/reports';
import { type CheckedSpec, specFormSchema, type SpecValues, valuesOfSpec } from '../../forms/car';
import { toast } from '../../stores/feedback';
import { matcherOf } from '../garage/useModels';

interface ReportDecision {
  specForm: UseFormReturn<SpecValues, unknown, CheckedSpec>;
  fix: () => void;
  isFixing: boolean;
  reasonForm: UseFormReturn<{ reason: string }>;
  reject: () => void;
  isRejecting: boolean;
}

/** The old record is a starting point only when it is of the right model. Otherwise it describes another car. */
function suggestedSpec({ correctModel, record }: ReportWithRecord, models: Model[]): Partial<CarSpec> {
  const listed = matcherOf(models).match(correctModel);
  if (listed) return listed.key === record?.modelKey ? record : { maker: listed.maker, model: listed.name };
  const [maker, ...model] = correctModel.split(' ');
  return model.length > 0 ? { maker, model: model.join(' ') } : { model: correctModel };
}

export function useReportDecision(
  report: ReportWithRecord,
  models: Model[],
  onDecided: () => void,
): ReportDecision {
  const { t } = useTranslation();
  const specForm = useForm({
    resolver: zodResolver(specFormSchema),
    defaultValues: valuesOfSpec(suggestedSpec(report, models)),
  });
  const reasonForm = useForm({ resolver: zodResolver(rejectionSchema), defaultValues: { reason: '' } });

  async function decide(request: Promise<void>, outcome: 'fixed' | 'rejected'): Promise<void> {
    await request;
    toast.success(t(`reports.staff.${outcome}`));
    onDecided();
  }

  const fix = specForm.handleSubmit((spec) => decide(fixReport(report.id, spec), 'fixed'));
  const reject = reasonForm.handleSubmit((why) => decide(rejectReport(report.id, why), 'rejected'));
  return {
    specForm,
    fix: () => void fix().catch(toast.failure),
    isFixing: specForm.formState.isSubmitting,
    reasonForm,
    reject: () => void reject().catch(toast.failure),
    isRejecting: reasonForm.formState.isSubmitting,
  };
}
