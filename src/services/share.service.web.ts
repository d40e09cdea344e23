import { setStringAsync } from 'expo-clipboard';

import type { TextFile } from './share.service';
import { showNotice } from './toast.service';

export const shareText = async (text: string): Promise<void> => {
  if (!(await setStringAsync(text)))
    throw new Error('The browser did not allow copying.');
  showNotice('Copied to the clipboard');
};

export const shareFile = async ({
  name,
  mimeType,
  text,
}: TextFile): Promise<void> => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
};
