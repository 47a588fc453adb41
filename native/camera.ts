import type {Camera} from '../services/Camera';

export const camera: Camera = {};
