import { Asset } from 'expo-asset';

export const readAsset = async (asset: number): Promise<Uint8Array> => {
  const reply = await fetch(Asset.fromModule(asset).uri);
  if (!reply.ok)
    throw new Error(`A bundled file is missing (${reply.status}).`);
  return new Uint8Array(await reply.arrayBuffer());
};
