import {SessionFigures} from '../../components/results/magnetic/SessionFigures';
import type {MagneticMonitor} from '../../domain/magnetic/MagneticMonitor';
import {useAnnouncement} from '../../helpers/useAnnouncement';
import {messages} from './messages';
import {useReading} from './useReading';

export const LiveFigures = ({monitor}: {monitor: MagneticMonitor}) => {
  const baselineUt = useReading(monitor, reading => reading.baselineUt);
  const peakUt = useReading(monitor, ({session}) => session?.peakUt ?? null);
  const spikeCount = useReading(
    monitor,
    ({session}) => session?.spikeCount ?? 0,
  );
  useAnnouncement(spikeCount > 0 ? messages.announceSpike(spikeCount) : null);
  return (
    <SessionFigures
      baselineUt={baselineUt}
      peakUt={peakUt}
      spikeCount={spikeCount}
    />
  );
};
