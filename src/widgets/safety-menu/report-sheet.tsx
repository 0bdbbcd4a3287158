import { useTranslation } from 'react-i18next';
import { reportFormSchema, useCreateReport, type ReportValues } from '@/entities/report';
import { Sheet } from '@/shared/components/sheet';
import { SheetHeading } from '@/shared/components/sheet-heading';
import { ReportForm } from './report-form';
import type { SafetyTarget } from './safety-target';

type ReportSheetProps = {
  target: SafetyTarget;
  draft: ReportValues | undefined;
  onDraftChange: (values: ReportValues) => void;
  onSent: () => void;
  onClose: () => void;
};

export function ReportSheet({ target, draft, onDraftChange, onSent, onClose }: ReportSheetProps) {
  const { t } = useTranslation();
  const { mutate: createReport, isPending, error } = useCreateReport();
  const title = t(`safety.report.title.${target.type}`);

  function sendReport(values: ReportValues) {
    createReport(
      { targetType: target.type, targetId: target.id, ...reportFormSchema.parse(values) },
      { onSuccess: onSent },
    );
  }

  return (
    <Sheet isOpen onClose={onClose} isDismissible={!isPending} accessibilityLabel={title}>
      <SheetHeading title={title} body={t('safety.report.body')} />
      <ReportForm
        targetType={target.type}
        initialValues={draft}
        isPending={isPending}
        error={error}
        onChange={onDraftChange}
        onSubmit={sendReport}
      />
    </Sheet>
  );
}
