import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

export interface TextFile {
  /** With its extension. */
  name: string;
  mimeType: string;
  text: string;
}

/** Opens the system's share sheet. */
export const shareText = async (text: string): Promise<void> => {
  await Share.share({ message: text });
};

/** Opens the system's share sheet with a file. The cache it is written to is in no backup. */
export const shareFile = async ({
  name,
  mimeType,
  text,
}: TextFile): Promise<void> => {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(text);
  // iOS goes by the extension, and would append a second one for a MIME type.
  await shareAsync(file.uri, Platform.OS === 'android' ? { mimeType } : {});
};
