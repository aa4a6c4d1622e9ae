import { router } from 'expo-router';
import type { RecordRef } from '../domain/recordRef';

/** A screen that a link opened has nothing under it, so it leads to Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes every screen above the tabs, and shows Home. */
export function goHome(): void {
  router.dismissTo('/');
}

export function openRecord({ collection, id }: RecordRef): void {
  router.push(`/${collection}/${encodeURIComponent(id)}`);
}

export function openTimer(countdownId: string): void {
  router.push(`/timer/${encodeURIComponent(countdownId)}`);
}
