import {toolNames} from '../../domain/scans/title';
import {formatCount} from '../../helpers/format';

export const messages = {
  title: 'History',
  filterLabel: 'Filter by tool',
  filters: {all: 'All', ...toolNames},
  today: 'Today',
  earlier: 'Earlier',
  share: 'Share',
  delete: 'Delete',
  createReport: 'Make a report',
  describeFlagCount: (count: number) => formatCount(count, 'flag'),
  noFlags: 'No flags',
  stopped: 'Stopped',
  inconclusive: 'Inconclusive',
  notSaved: 'Not saved',
  empty: {
    title: 'No scans yet – run a tool to start',
    text: 'Your scans are saved here and stay on this phone.',
    action: 'Scan the Wi-Fi',
  },
  emptyFilter: {
    describeTitle: (toolName: string) => `No ${toolName} scans`,
    text: 'Your other scans are still here.',
    action: 'Show all scans',
  },
  loadFailed: {
    title: 'History could not be loaded',
    text: 'Nothing was deleted. Please try again.',
    action: 'Retry',
  },
  unreadable: {
    groupTitle: 'Can’t be opened',
    scan: 'Unreadable scan',
    roomCheck: 'Unreadable room check',
    text: 'Its data is damaged, or from a newer version of the app.',
    question: 'Delete this record?',
    consequence:
      'A later version of the app may be able to open it. Deleting cannot be undone.',
    confirm: 'Delete record',
  },
};
