import type {ReportForm} from '@/data/reports/useReportForm';
import {translateMessage} from '@/i18n';

import {Banner} from '../Banner';
import {ReasonSheet} from '../ReasonSheet';

export function ReportSheet({form}: {form: ReportForm}) {
  return (
    <ReasonSheet
      isVisible={form.isVisible}
      title={translateMessage(`report.${form.targetType}.title`)}
      label={translateMessage('report.reason')}
      placeholder={translateMessage(`report.${form.targetType}.placeholder`)}
      submitLabel={translateMessage('report.submit')}
      isLoading={form.isSubmitting}
      onSubmit={form.submit}
      onClose={form.close}>
      <Banner icon="incognito" message={translateMessage('report.anonymous')} />
    </ReasonSheet>
  );
}
