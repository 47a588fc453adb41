import {countFlags} from './flags';
import type {Scan} from './scan';
import {createDefaultTitle, toolNames} from './title';

/** Returns the changed scan with its derived fields, the flags and the default title, updated. */
export const applyScanChanges = (scan: Scan, changes: Partial<Scan>): Scan => {
  const changedScan = {...scan, ...changes};
  return {
    ...changedScan,
    ...countFlags(changedScan),
    title: changedScan.isRenamed
      ? changedScan.title
      : createDefaultTitle(toolNames[changedScan.tool], changedScan),
  };
};
