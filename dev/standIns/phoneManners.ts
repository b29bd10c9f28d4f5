import { goBack } from '@/hooks/navigation';

/** The router answers the browser's Back by resetting itself, which no open form could question. */
function holdBackOnForm(event: NavigateEvent): void {
  const isBack = event.navigationType === 'traverse' && event.userInitiated && event.cancelable;
  if (!isBack || window.location.pathname !== '/edit-specimen') return;
  event.preventDefault();
  goBack();
}

/**
 * A phone's gallery passes on every file as an image. In a browser the photo picker would drop a
 * whole batch over one file of another type, before the app could say which were no images.
 */
function labelAsImages({ target }: Event): void {
  if (!(target instanceof HTMLInputElement) || !target.accept.includes('image/')) return;
  const batch = new DataTransfer();
  for (const file of target.files ?? []) {
    const isImage = file.type.startsWith('image/');
    batch.items.add(isImage ? file : new File([file], file.name, { type: 'image/unknown' }));
  }
  target.files = batch.files;
}

export function behaveLikeAPhone(): void {
  window.navigation?.addEventListener('navigate', holdBackOnForm);
  document.addEventListener('change', labelAsImages, { capture: true });
}
