import {MAX_PAGE_COUNT, MAX_SCAN_COUNT} from '../../domain/report/selection';
import {formatCount} from '../../helpers/format';

const BYTES_PER_MEGABYTE = 1_000_000;

export const messages = {
  title: 'Report',
  introduction:
    'One PDF for the police, the host or the booking site. It is made on this phone and names the place, without coordinates.',
  roomName: {label: 'Room name', placeholder: 'Hotel and room number'},
  describeSelection: (count: number) =>
    `Scans to include · ${count} of at most ${MAX_SCAN_COUNT}`,
  selectionFull: `A report holds up to ${MAX_SCAN_COUNT} scans. Remove one to add another.`,
  selectionEmpty: 'Choose at least one scan.',
  describeDamagedScans: (count: number) =>
    `${formatCount(count, 'damaged scan')} in History can’t be listed here.`,
  create: 'Create PDF',
  empty: {
    title: 'Nothing to report yet',
    text: 'Run a tool or check the room by eye, and the results can go into a report.',
  },
  loadFailed: {
    title: 'Your scans couldn’t be loaded',
    text: 'Nothing was deleted. Please try again.',
  },
  retry: 'Retry',
  progress: {
    title: 'Creating your report',
    preparing: 'Laying out the pages…',
    describePage: (pageNumber: number, pageCount: number) =>
      `Page ${pageNumber} of ${pageCount}`,
    keepOpen: 'Keep the app open.',
  },
  failed: {
    title: 'The report couldn’t be created',
    text: 'Your scans and your note are unchanged. Keep the app open and try again.',
  },
  tooLong: {
    title: 'This report would be too long',
    describe: (pageCount: number) =>
      `It needs ${pageCount} pages, and the limit is ${MAX_PAGE_COUNT}. Choose fewer scans, and make a second report for the rest.`,
  },
  edit: 'Edit the report',
  ready: {
    title: 'Your report is ready',
    describeFile: (pageCount: number, byteCount: number) =>
      `PDF · ${formatCount(pageCount, 'page')} · ${Math.max(0.1, byteCount / BYTES_PER_MEGABYTE).toFixed(1)}\u00A0MB`,
    preview: 'First page of the report',
    share: 'Share PDF',
    shareFailed: {
      title: 'Couldn’t share the report',
      text: 'The phone may be out of storage. Free some space and share it again.',
    },
  },
  unreadable: {
    describeTitle: (count: number) =>
      `${formatCount(count, 'scan')} could not be read`,
    describeText: (titles: string[]) =>
      `The details are damaged and are not in this report: ${titles.join('; ')}.`,
  },
  document: {
    title: 'Room privacy report',
    room: 'Room',
    place: 'Place',
    checkedAt: 'Checked',
    createdAt: 'Report made',
    note: 'The traveller’s note',
    findings: 'Findings',
    steps: 'All steps of the room check',
    scans: 'Scans in this report',
    describeMoreFindings: (count: number) => `and ${count} more`,
    describeOmittedScans: (count: number) =>
      `The details of ${formatCount(count, 'scan')} of this room check were left out of this report.`,
    describeScanHeading: (scanNumber: number, tool: string) =>
      `Scan ${scanNumber}: ${tool}`,
    unreadableScan:
      'The details of this scan are damaged and could not be read.',
    describeContinuation: (heading: string) => `${heading}, continued`,
    disclaimer:
      'Made with a phone app, not professional equipment. A flag does not prove that there is a camera, and its absence does not rule one out. Times come from the phone’s clock.',
  },
};
