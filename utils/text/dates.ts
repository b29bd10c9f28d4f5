import { format } from 'date-fns/format';

import type { DatedRecord } from '@/types/storage';

import { compareText } from './foldText';

export function timestamp(): string {
  return new Date().toISOString();
}

export function newestFirst(a: DatedRecord, b: DatedRecord): number {
  return compareText(b.createdAt, a.createdAt) || compareText(a.id, b.id);
}

export function formatDay(iso: string): string {
  return format(iso, 'd MMM yyyy');
}

export function formatMoment(iso: string): string {
  return format(iso, 'd MMM yyyy, HH:mm');
}

/** A moment as it stands in a file name, where it sorts by time. */
export function formatStamp(iso: string): string {
  return format(iso, 'yyyy-MM-dd-HHmmss');
}
