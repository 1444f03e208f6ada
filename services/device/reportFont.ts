// The package's root module would add all 18 styles to the bundle.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function loadReportFont(): Promise<Uint8Array> {
  // In a release build this reads the app package, not the network.
  const { localUri } = await Asset.fromModule(Inter_400Regular).downloadAsync();
  if (localUri === null) throw new Error('loadReportFont: downloadAsync left localUri null');
  return new File(localUri).bytes();
}
