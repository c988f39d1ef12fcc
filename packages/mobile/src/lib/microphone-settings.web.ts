export function openMicrophoneSettings(): string | null {
  return window.isSecureContext
    ? "Your browser keeps this setting: tap the icon beside the page's address, allow Microphone, then tap the mic here."
    : 'Browsers allow the microphone only on https addresses. Open the app at one, or use the mic on your keyboard.';
}
