import {Button} from '../../components/controls/Button';
import {ButtonRow} from '../../components/controls/ButtonRow';
import {Footnote} from '../../components/Footnote';
import {Disclaimer} from '../../components/results/Disclaimer';
import {messages as resultMessages} from '../../components/results/messages';
import {ScrollBody} from '../../components/screen/ScrollBody';
import type {MagneticMonitor} from '../../domain/magnetic/MagneticMonitor';
import {useAnnouncement} from '../../helpers/useAnnouncement';
import {FieldGauge} from './FieldGauge';
import {FieldHistory} from './FieldHistory';
import {LiveFigures} from './LiveFigures';
import {messages} from './messages';
import {SpikePulse} from './SpikePulse';
import {useReading} from './useReading';

/** Renders when the status changes. The gauge, the chart and the figures subscribe on their own. */
export const MagneticLive = ({
  monitor,
  onSave,
}: {
  monitor: MagneticMonitor;
  onSave(): void;
}) => {
  const status = useReading(monitor, reading => reading.status);
  const canSave = useReading(monitor, ({session}) => session !== null);
  // `LiveFigures` announces each spike with its number.
  useAnnouncement(
    messages.statuses[status === 'spiking' ? 'measuring' : status],
  );

  const footer = (
    <ButtonRow>
      <Button
        label={messages.recalibrate}
        variant="secondary"
        onPress={monitor.recalibrate}
      />
      <Button label={messages.save} isDisabled={!canSave} onPress={onSave} />
    </ButtonRow>
  );

  return (
    <>
      {status === 'spiking' && <SpikePulse />}
      <ScrollBody footer={footer}>
        <FieldGauge monitor={monitor} />
        <FieldHistory monitor={monitor} />
        <LiveFigures monitor={monitor} />
        <Footnote text={resultMessages.blindSpots.magnetic} />
        <Disclaimer />
      </ScrollBody>
    </>
  );
};
