import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** The bytes of a bundled file. */
export const readAsset = async (module: number): Promise<Uint8Array> => {
  // In an Android release a picture counts as downloaded while it is only a resource name.
  // A fresh Asset does not, so it is copied out to a file like any other.
  const { name, type, hash, uri } = Asset.fromModule(module);
  const copy = await new Asset({ name, type, hash, uri }).downloadAsync();
  return new File(copy.localUri ?? uri).bytes();
};
