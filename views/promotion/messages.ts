import {messages as accessMessages} from '../../components/access/messages';

export const messages = {
  title: accessMessages.ad,
  advertiser: 'Hidden Camera Finder Pro',
  headline: accessMessages.proHeadline,
  goPro: accessMessages.goPro,
  progress: 'Ad progress',
  describeCountdown: (remainingSec: number) =>
    `Your free hour starts in ${remainingSec} s`,
  describeAd: (durationSec: number) =>
    `Ad. Stay for ${durationSec} seconds to unlock all tools for 1 hour.`,
};
