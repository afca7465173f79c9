interface BrowserFile {
  uri: string;
  blob: Blob;
  bytes: Uint8Array<ArrayBuffer>;
}

let latestFile: BrowserFile | null = null;

/**
 * Remembers the latest file, which the picker, the truncation check and the decoder read in turn.
 * The decode then starts before the next render, as it does with a phone's synchronous reads.
 */
export async function readBrowserFile(uri: string): Promise<BrowserFile> {
  if (latestFile?.uri === uri) return latestFile;
  const blob = await (await fetch(uri)).blob();
  latestFile = { uri, blob, bytes: new Uint8Array(await blob.arrayBuffer()) };
  return latestFile;
}
