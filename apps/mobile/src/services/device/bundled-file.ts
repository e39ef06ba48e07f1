import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Returns a bundled asset as a `file://` file. On Android this copies it out of the APK once; no network is used. */
export async function openBundledFile(assetModule: number): Promise<File> {
  const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
  if (localUri === null) throw new Error(`Asset name=${name} has no localUri after downloadAsync`);
  return new File(localUri);
}
