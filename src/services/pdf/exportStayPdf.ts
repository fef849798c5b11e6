import { buildStayDocument } from './buildStayDocument';
import { embedLogo, embedPhoto } from './embedImages';
import { readPdfPlan } from './readPdfPlan';
import { renderStayHtml } from './renderStayHtml';
import type { EmbeddedImage, StayDocument } from './stayDocument';

import { getSitter } from '@/database/queries/sitterQueries';
import { buildExportFileName } from '@/domain/exportFileName';
import type { SharedFile } from '@/platform/sharing';
import type { AccountScope } from '@/services/accountScope';
import { createSerialRunner } from '@/services/createSerialRunner';
import { runWithTimeout } from '@/services/runWithTimeout';

const IMAGE_TIMEOUT_MS = 30_000;
const PRINT_TIMEOUT_MS = 120_000;

/** Concurrent print jobs hang on Android, and none can be aborted. */
const runPrintJob = createSerialRunner();

export interface PdfProgress {
  /** Equals `photoCount` while the pages are being printed. */
  preparedPhotoCount: number;
  photoCount: number;
}

export interface ExportedPdf {
  file: SharedFile;
  missingPhotoCount: number;
}

interface ExportOptions {
  stayId: string;
  partIndex: number;
  signal: AbortSignal;
  onProgress: (progress: PdfProgress) => void;
}

/** Resolves to null once `signal` is aborted. Rejects with a `TimeoutError` when a step hangs. */
export async function exportStayPdf(
  scope: AccountScope,
  { stayId, partIndex, signal, onProgress }: ExportOptions
): Promise<ExportedPdf | null> {
  const plan = readPdfPlan(scope, stayId);
  const part = plan?.parts[partIndex];
  if (!plan || !part) throw new Error(`No PDF part: stayId=${stayId}, partIndex=${partIndex}`);

  const photos = part.visits.flatMap((details) => details.photos);
  const photoCount = photos.length;
  const photosById = new Map<string, EmbeddedImage>();
  onProgress({ preparedPhotoCount: 0, photoCount });
  for (const [index, { id, localUri }] of photos.entries()) {
    const photo = await runWithTimeout(embedPhoto(scope, localUri, photoCount), IMAGE_TIMEOUT_MS);
    if (signal.aborted) return null;
    if (photo) photosById.set(id, photo);
    onProgress({ preparedPhotoCount: index + 1, photoCount });
  }

  const { logoUri } = getSitter(scope.database);
  const logo = logoUri ? await runWithTimeout(embedLogo(scope, logoUri), IMAGE_TIMEOUT_MS) : null;
  const stayDocument = buildStayDocument(scope, plan, part, { logo, photosById });
  const uri = await runPrintJob(scope, async () =>
    signal.aborted ? null : printDocument(scope, stayDocument)
  );
  if (uri === null || signal.aborted) return null;

  const petNames = plan.pets.map((pet) => pet.name);
  const fileName = buildExportFileName(petNames, [part.startDate, part.endDate], 'pdf');
  return {
    file: { uri, fileName, mimeType: 'application/pdf' },
    missingPhotoCount: photoCount - photosById.size,
  };
}

function printDocument({ pdfPrinter }: AccountScope, stayDocument: StayDocument): Promise<string> {
  const html = renderStayHtml(stayDocument);
  return runWithTimeout(pdfPrinter.printToFile(html, stayDocument.pageLayout), PRINT_TIMEOUT_MS);
}
