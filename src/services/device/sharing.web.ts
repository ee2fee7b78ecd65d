import type * as Native from './sharing';

export const copyText: typeof Native.copyText = text =>
  navigator.clipboard.writeText(text);

async function share(text: string) {
  try {
    await navigator.share({text});
  } catch (error) {
    // Closing the sheet is reported as an error.
    if ((error as DOMException).name !== 'AbortError') {
      throw error;
    }
  }
}

export const shareText: typeof Native.shareText =
  'share' in navigator ? share : null;
