import { DomainError, formatMoney, LIMITS, REPAIR_STATUSES } from '@lintel/domain';
import type { TFunction } from 'i18next';

import { ConnectionError } from '@/api/errors';
import { StorageError } from '@/services/device/storageServices';
import type { Rejection } from '@/services/sync/outboxItem';

import { validation } from './strings/validation';

const LIMIT_VALUES = { ...LIMITS, amount: formatMoney(LIMITS.amount) };

function isValidationKey(code: string): code is keyof typeof validation.en {
  return code in validation.en;
}

/** Translates the message of a zod issue, which the domain's schemas set to a code. */
export function translateValidationCode(t: TFunction, code = ''): string {
  return isValidationKey(code) ? t(`validation.${code}`, LIMIT_VALUES) : t('validation.invalid');
}

function translateRateLimit(t: TFunction, seconds: number): string {
  if (seconds <= 90) return t('errors.retryInSeconds', { count: seconds });
  if (seconds <= 90 * 60) return t('errors.retryInMinutes', { count: Math.ceil(seconds / 60) });
  return t('errors.retryInHours', { count: Math.ceil(seconds / 3600) });
}

export function translateRejection(t: TFunction, { errorCode, details }: Rejection): string {
  if (typeof details.retryAfterSeconds === 'number') return translateRateLimit(t, details.retryAfterSeconds);
  const repairStatus = REPAIR_STATUSES.find((status) => status === details.currentStatus);
  if (errorCode === 'invalid_transition' && repairStatus) {
    return t('errors.repairOvertaken', { status: t(`repairs.status.${repairStatus}`) });
  }
  return t(`errors.${errorCode}`, { replace: { ...LIMIT_VALUES, ...details } });
}

export function translateError(t: TFunction, error: unknown): string {
  if (error instanceof DomainError) return translateRejection(t, error);
  if (error instanceof ConnectionError) return t('errors.connection');
  if (error instanceof StorageError) return t('errors.storage');
  return t('errors.unexpected');
}
