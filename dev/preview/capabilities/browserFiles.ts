/** Opens the browser's file chooser. Returns `null` when the user cancels. */
export function chooseFile(acceptedTypes: string): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = acceptedTypes;
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export function downloadFile(uri: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
}

export function createBlobUri(content: Uint8Array | string, type = ''): string {
  const part = typeof content === 'string' ? content : content.slice();
  return URL.createObjectURL(new Blob([part], {type}));
}
