const MAX_PHONE_WIDTH = 500;

export function isWideWindow(): boolean {
  return window.innerWidth > MAX_PHONE_WIDTH;
}

/** Loads the current URL in an iframe, so that the app measures a window of phone size. */
export function showPhoneFrame(): void {
  const frame = document.createElement('iframe');
  frame.className = 'phone-frame';
  frame.title = 'Phone';
  frame.src = window.location.href;
  document.body.replaceChildren(frame);
}
