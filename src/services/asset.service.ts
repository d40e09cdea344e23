import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** The bytes of a bundled file. */
export const readAsset = async (asset: number): Promise<Uint8Array> => {
  const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
  return new File(localUri ?? uri).bytes();
};
