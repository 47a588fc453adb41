import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/controls/Button';
import {TextField} from '../../components/controls/TextField';
import {Footnote} from '../../components/Footnote';
import {BlockList} from '../../components/lists/BlockList';
import {createGroupBlocks} from '../../components/lists/blocks';
import {messages as commonMessages} from '../../components/messages';
import {NoteField} from '../../components/room-check/NoteField';
import {UnsavedNotice} from '../../components/room-check/UnsavedNotice';
import {spacing} from '../../helpers/theme';
import {useBottomPadding} from '../../helpers/useBottomPadding';
import {selectUnreadableScanIds} from '../../store/scans';
import {useAppSelector} from '../../store/store';
import {messages} from './messages';
import {ScanChoiceRow} from './ScanChoiceRow';
import type {ReportFields} from './useReportFields';
import type {ScanSelection} from './useScanSelection';

interface ReportFormProps {
  roomCheckId: string | undefined;
  fields: ReportFields;
  selection: ScanSelection;
  onCreate(): void;
}

export const ReportForm = ({
  roomCheckId,
  fields,
  selection,
  onCreate,
}: ReportFormProps) => {
  const paddingBottom = useBottomPadding();
  const damagedCount = useAppSelector(selectUnreadableScanIds).length;
  const {scans, selectedScans, isFull, toggleScan} = selection;
  // A room check's answers are worth a report on their own.
  const isEmpty = roomCheckId === undefined && selectedScans.length === 0;

  const blocks = createGroupBlocks(
    messages.describeSelection(selectedScans.length),
    scans.map(scan => {
      const isSelected = selectedScans.includes(scan);
      return {
        key: scan.id,
        element: (
          <ScanChoiceRow
            scan={scan}
            isSelected={isSelected}
            isDisabled={isFull && !isSelected}
            onToggle={() => toggleScan(scan.id)}
          />
        ),
      };
    }),
  );

  const header = (
    <>
      {roomCheckId !== undefined && <UnsavedNotice roomCheckId={roomCheckId} />}
      <TextField
        {...messages.roomName}
        value={fields.roomNameInput}
        error={
          fields.isRoomNameTooLong ? commonMessages.titleErrors.tooLong : null
        }
        onChangeText={fields.changeRoomName}
        returnKeyType="done"
      />
      <NoteField note={fields.note} onChange={fields.changeNote} />
      <Footnote text={messages.introduction} />
    </>
  );

  return (
    <>
      <BlockList
        header={header}
        blocks={blocks}
        footer={
          damagedCount > 0 && (
            <Footnote text={messages.describeDamagedScans(damagedCount)} />
          )
        }
      />
      <View style={[styles.footer, {paddingBottom}]}>
        {isEmpty && <Footnote text={messages.selectionEmpty} />}
        {isFull && <Footnote text={messages.selectionFull} />}
        <Button
          label={messages.create}
          icon="document"
          isDisabled={isEmpty || fields.isRoomNameTooLong}
          onPress={onCreate}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  footer: {paddingHorizontal: spacing.screen, paddingTop: 8, gap: 8},
});
