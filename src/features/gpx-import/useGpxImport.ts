import { useEffect, useRef, useState } from 'react';

import type { ImportProgress, ImportReport } from '@/domain/gpx/importReport';

import { useServices } from '../common/AppEnvironment';
import { useAction } from '../common/useAction';

interface GpxImport {
  /** `null` until files have been picked, and again once they are imported. */
  progress: ImportProgress | null;
  report: ImportReport | null;
  isPending: boolean;
  isCanceling: boolean;
  error: Error | null;
  startImport: (horseId: string | null) => void;
  cancelImport: () => void;
  clearReport: () => void;
}

/** Leaving the screen cancels the import after the current file. */
export function useGpxImport(): GpxImport {
  const { gpxImporter } = useServices();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [report, setReport] = useState<ImportReport | null>(null);
  const [isCanceling, setIsCanceling] = useState(false);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const { runAction, isPending, error } = useAction(async (horseId: string | null) => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    try {
      setReport(await gpxImporter.pickAndImportFiles({ horseId, signal, onProgress: setProgress }));
    } finally {
      setProgress(null);
      setIsCanceling(false);
    }
  });

  function cancelImport(): void {
    controllerRef.current?.abort();
    setIsCanceling(true);
  }

  return {
    progress,
    report,
    isPending,
    isCanceling,
    error,
    startImport: runAction,
    cancelImport,
    clearReport: () => setReport(null),
  };
}
