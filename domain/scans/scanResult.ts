import {array, object, string, type InferType} from 'yup';
import {bleDeviceSchema} from '../bluetooth/bleDevice';
import {magneticSessionSchema} from '../magnetic/magneticSession';
import {
  aiBoxSchema,
  imageSizeSchema,
  markerSchema,
} from '../optical/annotations';
import {networkDeviceSchema} from '../wifi/networkDevice';

export const scanTools = [
  'wifi',
  'bluetooth',
  'lens',
  'ir',
  'ai',
  'magnetic',
] as const;

export type ScanTool = (typeof scanTools)[number];

const createToolSchema = <Tool extends ScanTool>(tool: Tool) =>
  string().oneOf([tool]).required();

const markerFields = {
  markers: array(markerSchema).required(),
  imageSize: imageSizeSchema.required(),
};

export const scanResultSchemas = {
  wifi: object({
    tool: createToolSchema('wifi'),
    devices: array(networkDeviceSchema).required(),
  }),
  bluetooth: object({
    tool: createToolSchema('bluetooth'),
    devices: array(bleDeviceSchema).required(),
  }),
  lens: object({tool: createToolSchema('lens'), ...markerFields}),
  ir: object({tool: createToolSchema('ir'), ...markerFields}),
  ai: object({
    tool: createToolSchema('ai'),
    boxes: array(aiBoxSchema).required(),
    imageSize: imageSizeSchema.required(),
  }),
  magnetic: object({
    tool: createToolSchema('magnetic'),
    session: magneticSessionSchema.required(),
  }),
};

export type ScanResult<Tool extends ScanTool = ScanTool> = InferType<
  (typeof scanResultSchemas)[Tool]
>;
