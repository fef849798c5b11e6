import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountMutation } from '@/hooks/useAccountMutation';
import type { SharedFile } from '@/platform/sharing';
import { useAccountScope } from '@/providers/AccountScopeContext';
import { useToast } from '@/providers/ToastProvider';
import { exportStayPdf, type ExportedPdf, type PdfProgress } from '@/services/pdf/exportStayPdf';
import { TimeoutError } from '@/services/runWithTimeout';

type ExportState =
  | { status: 'running'; progress: PdfProgress }
  | { status: 'ready'; pdf: ExportedPdf }
  | { status: 'failed'; isTimeout: boolean };

interface PdfExport {
  state: ExportState;
  isSharing: boolean;
  shareFile: (file: SharedFile) => Promise<void>;
  retryExport: () => void;
}

const INITIAL_STATE: ExportState = {
  status: 'running',
  progress: { preparedPhotoCount: 0, photoCount: 0 },
};

/** Exports the part on mount, then opens the share sheet. Unmounting cancels the export. */
export function usePdfExport(
  stayId: string,
  partIndex: number,
  onExported?: () => void
): PdfExport {
  const { t } = useTranslation();
  const scope = useAccountScope();
  const { showToast } = useToast();
  const [state, setState] = useState(INITIAL_STATE);
  const [retryCount, setRetryCount] = useState(0);

  const shareMutation = useAccountMutation(
    ({ shareSheet }, file: SharedFile) => shareSheet.shareFile(file),
    {
      meta: { handlesError: true, skipsRefetch: true },
      onError: () => showToast({ tone: 'danger', message: t('pdf.shareFailed') }),
    }
  );

  const handleExported = useEffectEvent((pdf: ExportedPdf) => {
    setState({ status: 'ready', pdf });
    onExported?.();
    shareMutation.mutate(pdf.file);
  });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (progress: PdfProgress) => setState({ status: 'running', progress });
    exportStayPdf(scope, { stayId, partIndex, signal, onProgress }).then(
      (pdf) => pdf && handleExported(pdf),
      (error: unknown) => {
        console.warn('exportStayPdf failed', error);
        if (!signal.aborted)
          setState({ status: 'failed', isTimeout: error instanceof TimeoutError });
      }
    );
    return () => controller.abort();
  }, [scope, stayId, partIndex, retryCount]);

  return {
    state,
    isSharing: shareMutation.isPending,
    shareFile: shareMutation.mutateAsync,
    retryExport() {
      setState(INITIAL_STATE);
      setRetryCount(retryCount + 1);
    },
  };
}
