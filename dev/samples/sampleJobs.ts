import { createCatalogPdf, createRevisedCatalogPdf } from './catalog';
import { createAnnualReportPdf, createPosterPdf, createTextOnlyPdf } from './otherJobs';

export interface SampleJob {
  fileName: string;
  jobName: string;
  /** Deterministic. Runs in a browser and in Node. */
  createPdf(): Uint8Array;
}

export const SAMPLE_JOBS = {
  catalog: {
    fileName: 'KilnField_Spring_v1.pdf',
    jobName: 'Spring catalog',
    createPdf: createCatalogPdf,
  },
  revisedCatalog: {
    fileName: 'KilnField_Spring_v2.pdf',
    jobName: 'Spring catalog (rev 2)',
    createPdf: createRevisedCatalogPdf,
  },
  poster: {
    fileName: 'HighSummer_A1.pdf',
    jobName: 'Festival poster A1',
    createPdf: createPosterPdf,
  },
  annualReport: {
    fileName: 'NCT_annual_report_final.pdf',
    jobName: 'Annual report',
    createPdf: createAnnualReportPdf,
  },
  textOnly: {
    fileName: 'terms-of-business.pdf',
    jobName: 'Terms of business',
    createPdf: createTextOnlyPdf,
  },
} satisfies Record<string, SampleJob>;
