import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  text(): Promise<string>;
}

/** Null if the user cancels. Any type is offered, since systems know none for `.tle`. */
export const pickFile = async (): Promise<PickedFile | null> => {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return null;
  const file = asset.file ?? new File(asset.uri);
  return { name: asset.name, sizeBytes: file.size, text: () => file.text() };
};
