/**
 * Plain http has no `navigator.clipboard`, so this copies a selection. expo-clipboard's way of doing so
 * fails unseen under a sheet, whose focus trap takes back any selection made outside it.
 */
export async function copyText(text: string): Promise<void> {
  if (window.isSecureContext) return navigator.clipboard.writeText(text);
  const box = Object.assign(document.createElement('textarea'), { value: text, readOnly: true });
  (document.querySelector('[aria-modal=true]') ?? document.body).append(box);
  box.select();
  const isCopied = document.execCommand('copy');
  box.remove();
  if (!isCopied) throw new Error('This browser does not allow copying. Select the text instead.');
}
