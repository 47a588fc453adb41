import {Button} from '../../components/controls/Button';
import {EditableTitle} from '../../components/controls/EditableTitle';
import {BlockList} from '../../components/lists/BlockList';
import {createResultBlocks} from '../../components/results/createResultBlocks';
import {describeResult} from '../../components/results/describeResult';
import {Disclaimer} from '../../components/results/Disclaimer';
import {SaveErrorNotice} from '../../components/results/SaveErrorNotice';
import {VerdictCard} from '../../components/results/VerdictCard';
import type {Scan} from '../../domain/scans/scan';
import {formatShortPlace} from '../../helpers/format';
import {useServices} from '../../helpers/services';
import {renameScan} from '../../store/scanThunks';
import {useAppDispatch} from '../../store/store';
import {messages} from './messages';
import {ScanMetadata} from './ScanMetadata';

export const SavedScan = ({scan}: {scan: Scan}) => {
  const {navigator} = useServices();
  const dispatch = useAppDispatch();
  const description = describeResult(scan);

  const header = (
    <>
      <EditableTitle
        title={scan.title}
        onRename={title => dispatch(renameScan(scan.id, title))}
      />
      <SaveErrorNotice scanId={scan.id} />
      <VerdictCard
        scan={scan}
        description={description}
        note={formatShortPlace(scan.place)}
      />
      <Disclaimer />
    </>
  );

  const footer = (
    <>
      <ScanMetadata scan={scan} />
      <Button
        label={messages.createReport}
        icon="document"
        variant="secondary"
        onPress={() => navigator.push('Report', {scanIds: [scan.id]})}
      />
    </>
  );

  return (
    <BlockList
      header={header}
      blocks={createResultBlocks(scan, description.blocks)}
      footer={footer}
    />
  );
};
