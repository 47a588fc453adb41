import {
  createBoxResponse,
  simulatedResponses,
  type SimulatedResponse,
} from '../fakes/FakeFrameAnalyzer';
import type {Scenario} from './scenario';

const roomBoxes = [
  {
    label: 'smoke detector',
    confidence: 0.82,
    x: 0.55,
    y: 0.15,
    w: 0.2,
    h: 0.08,
  },
  {
    label: 'picture frame',
    confidence: 0.74,
    x: 0.175,
    y: 0.32,
    w: 0.275,
    h: 0.165,
  },
  {label: 'clock', confidence: 0.91, x: 0.57, y: 0.52, w: 0.205, h: 0.09},
];

const edgeBoxes = [
  {label: 'vent', confidence: 0.66, x: -0.05, y: 0, w: 0.3, h: 0.12},
  {label: 'smoke detector', confidence: 0.41, x: 0.1, y: 0, w: 0.2, h: 0.1},
  {label: 'charger', confidence: 0.58, x: 0.88, y: 0.88, w: 0.2, h: 0.2},
];

const createAiScenario = (
  title: string,
  response: SimulatedResponse,
): Scenario => ({
  title,
  setUp: ({frameAnalyzer}) => (frameAnalyzer.response = response),
});

export const cameraScenarios: Record<string, Scenario> = {
  'camera-denied': {
    title: 'Camera denied',
    setUp: ({permissions}) => (permissions.answers.camera = false),
  },
  'camera-missing': {
    title: 'The phone has no camera',
    setUp: ({camera}) => (camera.status = {state: 'noCamera'}),
  },
  'camera-busy': {
    title: 'Another app holds the camera',
    setUp: ({camera}) => (camera.status = {state: 'failed'}),
  },
  'torch-missing': {
    title: 'No torch',
    setUp: ({camera}) =>
      (camera.status = {state: 'ready', hasTorch: false, maxZoom: 4}),
  },
  'capture-fails': {
    title: 'Taking a photo fails',
    setUp: ({camera}) => (camera.canCapture = false),
  },
  'bright-room': {
    title: 'A bright room without glints',
    setUp: ({camera}) => {
      camera.isRoomDark = false;
      camera.specularHighlights = [];
    },
  },
  'ai-boxes': createAiScenario(
    'AI: three objects (simulated)',
    createBoxResponse(roomBoxes),
  ),
  'ai-edge-boxes': createAiScenario(
    'AI: boxes at the edges (simulated)',
    createBoxResponse(edgeBoxes),
  ),
  'ai-empty': createAiScenario('AI: no boxes', simulatedResponses.empty),
  'ai-slow': createAiScenario('AI: timeout', simulatedResponses.slow),
  'ai-refused': createAiScenario('AI: refused', simulatedResponses.refusal),
};
