import JSZip from 'jszip';

const MILLISECONDS_PER_MINUTE = 60_000;

export interface ZipEncoder {
  /** Takes the content of the next file name, and resolves to the archive bytes that it completes. */
  encodeNextEntry(content: Uint8Array): Promise<Uint8Array[]>;
}

/**
 * Encodes an archive with one entry in memory at a time. jszip needs every entry before it starts, so each is
 * registered as a pending promise, which is resolved and released in turn.
 */
export function createZipEncoder(fileNames: readonly string[], modifiedAt: Date): ZipEncoder {
  // A ZIP timestamp is local time, but jszip writes the UTC fields.
  const date = new Date(modifiedAt.getTime() - modifiedAt.getTimezoneOffset() * MILLISECONDS_PER_MINUTE);
  const pendingEntries: { fileName: string; resolveContent(content: Uint8Array): void }[] = [];
  const zip = new JSZip();
  for (const fileName of fileNames) {
    const content = new Promise<Uint8Array>((resolveContent) =>
      pendingEntries.push({ fileName, resolveContent }),
    );
    zip.file(fileName, content, { date, binary: true });
  }

  const chunks: Uint8Array[] = [];
  let activeEntry: { fileName: string; resolve(): void; reject(error: Error): void } | undefined;
  // DEFLATE takes 30 times as long as STORE on Hermes.
  zip
    .generateInternalStream({ type: 'uint8array', compression: 'STORE' })
    .on('data', (chunk, { currentFile }) => {
      chunks.push(chunk);
      // jszip emits all chunks of an entry synchronously. The last entry waits for the central directory.
      if (currentFile === activeEntry?.fileName && pendingEntries.length > 0) activeEntry.resolve();
    })
    .on('end', () => activeEntry?.resolve())
    .on('error', (error) => activeEntry?.reject(error))
    .resume();

  return {
    async encodeNextEntry(content) {
      const entry = pendingEntries.shift();
      if (!entry) throw new RangeError(`archive has ${fileNames.length} entries, received one more`);
      await new Promise<void>((resolve, reject) => {
        activeEntry = { fileName: entry.fileName, resolve, reject };
        entry.resolveContent(content);
      });
      return chunks.splice(0);
    },
  };
}
