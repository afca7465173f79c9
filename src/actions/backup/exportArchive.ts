import { lightFormat } from 'date-fns/lightFormat';

import { EXPORT_DIRECTORY } from '@/domain/journal/storagePaths';
import { createZipWriter, type ZipWriter } from '@/zip/zipWriter';

import type { AppContext } from '../context';
import { logRejection } from '../errorLog';
import { runJournalWrite } from '../journalWrite';
import {
  assertAvailableSpace,
  classifyTransferError,
  runWithProgress,
  type TransferOptions,
} from './transfer';

/** Covers the zip headers and the manifest record of one source. */
const OVERHEAD_BYTES_PER_SOURCE = 2000;

interface ArchiveContent<Source> {
  fileNamePrefix: string;
  sources: Source[];
  /** The directories that hold the sources' files, for the free-space check. */
  sourceDirectories: string[];
  addSource(zip: ZipWriter, source: Source): Promise<void>;
  /** Runs after the last source. */
  addManifest?(zip: ZipWriter): Promise<unknown>;
}

/** Returns early, with an incomplete file at `path`, if `options.signal` aborts. */
async function writeArchive<Source>(
  { services }: AppContext,
  path: string,
  { sources, addSource, addManifest }: ArchiveContent<Source>,
  options: TransferOptions,
): Promise<void> {
  const output = await services.archive.openWriter(path);
  try {
    const zip = createZipWriter(output, new Date());
    await runWithProgress('exporting', sources, options, (source) => addSource(zip, source));
    if (options.signal.aborted) return;
    await addManifest?.(zip);
    await zip.writeCentralDirectory();
  } finally {
    await output.close();
  }
}

/**
 * Builds a zip in the cache and moves it to a directory that the user picks. Unlike a share sheet,
 * this tells success from cancellation. Resolves with the file name, or null if the user cancels.
 */
export async function exportArchive<Source>(
  context: AppContext,
  content: ArchiveContent<Source>,
  options: TransferOptions,
): Promise<string | null> {
  const { archive, cache, files } = context.services;
  const { fileNamePrefix, sources, sourceDirectories } = content;
  const fileName = `${fileNamePrefix}-${lightFormat(new Date(), 'yyyy-MM-dd-HHmmss')}.zip`;
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  try {
    let requiredBytes = sources.length * OVERHEAD_BYTES_PER_SOURCE;
    for (const directory of sourceDirectories) {
      requiredBytes += await files.getDirectoryBytes(directory);
    }
    await assertAvailableSpace(context, requiredBytes);
    const directoryUri = await archive.pickDirectory();
    if (directoryUri === null) return null;

    return await runJournalWrite(context, async () => {
      await writeArchive(context, path, content, options);
      if (options.signal.aborted) return null;
      options.onProgress({ stage: 'saving' });
      await archive.moveToDirectory(path, directoryUri);
      return fileName;
    });
  } catch (error) {
    throw await classifyTransferError(context, error);
  } finally {
    // The next launch empties the directory if this fails.
    await logRejection(context, 'deleteTemporaryArchive', cache.deleteFile(path));
  }
}
