import type { ComponentType } from 'react';

import type { PdfReader } from './pdf/pdfReader';
import type {
  FileDirectory,
  FilePicker,
  FileSharer,
  IncomingFileSource,
  KeyValueStore,
  ReportFontLoader,
} from './platform';
import type { PageRenderer } from './rendering/pageRenderer';
import type { AuditRepository } from './storage/auditRepository';

/** Everything that `App` receives from its entry point. */
export interface AppServices {
  auditRepository: AuditRepository;
  pdfReader: PdfReader;
  pageRenderer: PageRenderer;
  /** An invisible component that `App` mounts once, for a renderer that needs a view. */
  RendererHost?: ComponentType;
  /** The private copies of imported PDFs. */
  sourceFiles: FileDirectory;
  /** Reports and manifests that were handed to the share sheet. */
  exportFiles: FileDirectory;
  keyValueStore: KeyValueStore;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  incomingFiles: IncomingFileSource;
  loadReportFont: ReportFontLoader;
}
