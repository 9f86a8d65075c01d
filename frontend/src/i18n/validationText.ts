import type { z } from 'zod';
import { formatNumber } from '../utils/format';
import { i18n } from './index';

/** Words for a refused field whose schema gives none of its own. */
export const validationText: z.core.$ZodErrorMap = (issue) => {
  if (issue.input === undefined || issue.input === null || issue.input === '')
    return i18n.t('common.field.required');
  if (issue.code === 'too_small') {
    if (issue.origin === 'array') return i18n.t('common.field.chooseOne');
    const limit = formatNumber(Number(issue.minimum));
    return i18n.t(issue.origin === 'string' ? 'common.field.tooShort' : 'common.field.tooSmall', { limit });
  }
  if (issue.code === 'too_big') {
    const limit = formatNumber(Number(issue.maximum));
    if (issue.origin === 'array') return i18n.t('common.field.tooMany', { limit });
    return i18n.t(issue.origin === 'string' ? 'common.field.tooLong' : 'common.field.tooBig', { limit });
  }
  return i18n.t('common.field.invalid');
};

/** A schema's own message is an i18n key, so that it follows the language. */
export function fieldErrorText(message: string | undefined): string | undefined {
  return message && i18n.t(message, { defaultValue: message, nsSeparator: false });
}
