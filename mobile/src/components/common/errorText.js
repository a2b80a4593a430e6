import { LIMITS } from '@rental-checklist/core';
import i18next, { t } from 'i18next';
import Toast from 'react-native-toast-message';
import crashReportService from '../../services/crashReportService';

const isKnown = (code) => i18next.exists(`errors.${code}`);

export const describeErrorCode = (code) => t(`errors.${isKnown(code) ? code : 'unknown'}`, LIMITS);

/** A react-hook-form error: a refusal's code, or one of core's field problems. */
export const describeFieldError = ({ type, message }) =>
  type === 'refusal'
    ? describeErrorCode(message)
    : t([`errors.field.${message}`, 'errors.field.required'], LIMITS);

/** The code to show for a thrown error. One that we have no words for is a bug, and is reported. */
export const codeToShow = (error) => {
  if (isKnown(error?.code)) return error.code;
  crashReportService.reportError(error);
  return 'unknown';
};

export const showError = (error) =>
  Toast.show({ type: 'error', text1: describeErrorCode(codeToShow(error)), visibilityTime: 6000 });

export const showSuccess = (text1) => Toast.show({ type: 'success', text1, visibilityTime: 2500 });
