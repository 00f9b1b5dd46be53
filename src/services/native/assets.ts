import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** In a release build, `downloadAsync` copies the asset out of the app bundle and uses no network. */
export async function readAsset(assetModule: number): Promise<Uint8Array> {
  const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
  if (!localUri) throw new Error(`Asset ${name} has no localUri after downloadAsync.`);
  return new File(localUri).bytes();
}
