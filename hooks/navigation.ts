import { router } from 'expo-router';
import type { Href } from 'expo-router';

export function specimenHref(id: string): Href {
  return { pathname: '/specimen/[id]', params: { id } };
}

export function openSpecimen(id: string): void {
  router.navigate(specimenHref(id));
}

/** Ends an identification on its specimen's page, over the list that the stone was taken from. */
export function returnToSpecimen(id: string, isFromCollection: boolean): void {
  if (!isFromCollection) return router.dismissTo(specimenHref(id));
  router.dismissAll();
  router.navigate('/collection');
  router.push(specimenHref(id));
}

export function openSession(id: string): void {
  router.navigate({ pathname: '/session/[id]', params: { id } });
}

/** With a run, the profile draws that run's readings against the mineral. */
export function openMineral(id: string, run?: string): void {
  router.navigate({ pathname: '/mineral/[id]', params: run ? { id, run } : { id } });
}

export function openResults(run: string): void {
  router.navigate({ pathname: '/results', params: { run } });
}

export function openSpecimenForm(): void {
  router.navigate('/edit-specimen');
}

export function openIdentify(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
