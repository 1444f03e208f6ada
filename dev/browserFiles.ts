import type {
  ExternalFile,
  FileDirectory,
  FilePicker,
  FileSharer,
  IncomingFileSource,
} from '@/services/platform';
import { type ExternalFiles, registerExternalFile } from '@/test/memoryFileDirectory';

/** The browser needs an object URL until it has started the download. */
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

async function readBrowserFile(externalFiles: ExternalFiles, file: File): Promise<ExternalFile> {
  return registerExternalFile(externalFiles, file.name, new Uint8Array(await file.arrayBuffer()));
}

export function createBrowserFilePicker(externalFiles: ExternalFiles): FilePicker {
  return {
    async pickPdf() {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'application/pdf',
        hidden: true,
      });
      // A detached input can be garbage-collected while its chooser is open.
      document.body.append(input);
      await new Promise((resolve) => {
        input.onchange = resolve;
        input.oncancel = resolve;
        input.click();
      });
      input.remove();
      const file = input.files?.[0];
      return file ? readBrowserFile(externalFiles, file) : null;
    },
  };
}

/** Downloads the file in place of opening a share sheet. */
export function createDownloadSharer(exportFiles: FileDirectory): FileSharer {
  return {
    async shareFile({ uri, mimeType }) {
      const entries = await exportFiles.listFiles();
      const entry = entries.find(({ name }) => exportFiles.getFileUri(name) === uri);
      if (!entry) throw new Error(`shareFile: no export has the uri ${uri}`);

      const file = await exportFiles.openFile(entry.name);
      const blob = new Blob([file.readRange(0, file.byteLength).slice()], { type: mimeType });
      file.close();
      const href = URL.createObjectURL(blob);
      const download = entry.name.slice(entry.name.lastIndexOf('/') + 1);
      Object.assign(document.createElement('a'), { href, download }).click();
      setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_URL_LIFETIME_MS);
    },
  };
}

/** A file dropped on the page stands for "Open with Dotgate". */
export function createDroppedFileSource(externalFiles: ExternalFiles): IncomingFileSource {
  return {
    subscribe(listener) {
      const controller = new AbortController();
      const options = { signal: controller.signal };
      async function handleDrop(event: DragEvent) {
        event.preventDefault();
        const file = event.dataTransfer?.files[0];
        if (file) listener(await readBrowserFile(externalFiles, file));
      }
      window.addEventListener('dragover', (event) => event.preventDefault(), options);
      window.addEventListener('drop', handleDrop, options);
      return () => controller.abort();
    },
  };
}
