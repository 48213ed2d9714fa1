import {useState} from 'react';

import {translateMessage} from '@/i18n';

import {type ReportTargetType, useCreateReportMutation} from '../api';
import {useSubmit} from '../useSubmit';

export interface ReportForm {
  targetType: ReportTargetType;
  isVisible: boolean;
  isSubmitting: boolean;
  open(): void;
  close(): void;
  submit(reason: string): void;
}

/** The state of a `ReportSheet` about one player or match. */
export function useReportForm(
  targetType: ReportTargetType,
  targetId: string,
): ReportForm {
  const [isVisible, setIsVisible] = useState(false);
  const {submit, isSubmitting} = useSubmit(useCreateReportMutation(), {
    successMessage: translateMessage('report.sent'),
    onSuccess: () => setIsVisible(false),
  });
  return {
    targetType,
    isVisible,
    isSubmitting,
    open: () => setIsVisible(true),
    close: () => setIsVisible(false),
    submit: reason => submit({reportRequest: {targetType, targetId, reason}}),
  };
}
