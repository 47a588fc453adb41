import type {PropsWithChildren} from 'react';
import type {ScanSummary} from '../../domain/scans/scanSummary';
import {IconTile} from '../icons/IconTile';
import {toolIcons} from '../icons/toolIcons';
import type {ResultDescription} from './describeResult';
import {describeVerdict} from './describeVerdict';
import {HEADLINE_ICON_SIZE, HeadlineCard} from './HeadlineCard';

interface VerdictCardProps {
  scan: ScanSummary;
  description: ResultDescription;
  /** A second line under the summary. */
  note?: string;
}

/** `children` are its actions. */
export const VerdictCard = ({
  scan,
  description,
  note,
  children,
}: PropsWithChildren<VerdictCardProps>) => {
  const {headline, color} = describeVerdict(scan);
  const toolIcon = (
    <IconTile
      icon={toolIcons[scan.tool]}
      color={color === 'text' ? 'accent' : color}
      size={HEADLINE_ICON_SIZE}
    />
  );
  return (
    <HeadlineCard
      picture={description.picture ?? toolIcon}
      headline={headline}
      color={color}
      lines={note ? [description.summary, note] : [description.summary]}>
      {children}
    </HeadlineCard>
  );
};
