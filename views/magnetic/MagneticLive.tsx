import {useWindowDimensions} from 'react-native';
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

/** On a shorter screen only one card is in view, and the spike count matters more than the chart. */
const MIN_HEIGHT_FOR_CHART_FIRST = 700;

/** Renders when the status changes. The gauge, the chart and the figures subscribe on their own. */
export const MagneticLive = ({
  monitor,
  onSave,
}: {
  monitor: MagneticMonitor;
  onSave(): void;
}) => {
  const isChartFirst =
    useWindowDimensions().height >= MIN_HEIGHT_FOR_CHART_FIRST;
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
        {isChartFirst && <FieldHistory monitor={monitor} />}
        <LiveFigures monitor={monitor} />
        {!isChartFirst && <FieldHistory monitor={monitor} />}
        <Footnote text={resultMessages.blindSpots.magnetic} />
        <Disclaimer />
      </ScrollBody>
    </>
  );
};
