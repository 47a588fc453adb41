import type {Services} from '../../services/Services';
import type {FakeServices} from '../fakes/createFakeServices';

export const createCameraServices = ({
  camera,
  frameAnalyzer,
}: FakeServices): Pick<Services, 'camera' | 'frameAnalyzer'> => ({
  camera,
  frameAnalyzer,
});
