import type { ImportEntry, ImportReport } from '@/domain/gpx/importReport';
import type { Formatter } from '@/ui/format/createFormatter';

interface ReportDescription {
  title: string;
  message: string;
  isFailure: boolean;
  /** What needs the rider's attention comes first. Empty sections are left out. */
  sections: { label: string; data: ImportEntry[] }[];
}

export function describeReport(
  { entries, unreadFileCount }: ImportReport,
  { formatCount }: Formatter,
): ReportDescription {
  const imported = entries.filter(({ status }) => status === 'imported');
  const duplicates = entries.filter(({ status }) => status === 'duplicate');
  const refused = entries.filter(({ status }) => status === 'refused');
  const refusedNoun = refused.every(({ trackNumber }) => trackNumber === null) ? 'file' : 'track';
  const sentences = [
    duplicates.length > 0 &&
      `${formatCount(duplicates.length, 'ride was', 'rides were')} already in your log.`,
    refused.length > 0 && `${formatCount(refused.length, refusedNoun)} couldn’t be imported.`,
    unreadFileCount > 0 && `The import stopped with ${formatCount(unreadFileCount, 'file')} left.`,
    imported.length === 0 && 'Nothing has changed.',
  ].filter(Boolean);
  return {
    title: imported.length > 0 ? `${formatCount(imported.length, 'ride')} imported` : 'No rides imported',
    message: sentences.join('\n') || 'Everything came in.',
    isFailure: imported.length === 0 && refused.length > 0,
    sections: [
      { label: 'Not imported', data: refused },
      { label: 'Imported', data: imported },
      { label: 'Already in your log', data: duplicates },
    ].filter(({ data }) => data.length > 0),
  };
}
