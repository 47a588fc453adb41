import {cameraKinds, type BleDevice, type BleDeviceKind} from './bleDevice';
import type {DeviceProfile} from './DeviceProfile';
import {cameraSignatures} from './signatures/cameraSignatures';
import {companies} from './signatures/companies';
import {consumerSignatures} from './signatures/consumerSignatures';
import type {Signature, SignatureField} from './signatures/signature';

export type DeviceIdentity = Pick<
  BleDevice,
  'name' | 'manufacturerId' | 'vendor' | 'kind' | 'flag' | 'evidence'
>;

const isCameraKind = (kind: BleDeviceKind) =>
  cameraKinds.some(cameraKind => cameraKind === kind);

const findSignature = (
  signatures: Signature[],
  profile: DeviceProfile,
  name: string | null,
): Signature | undefined => {
  const values: Record<SignatureField, string[]> = {
    name: name === null ? [] : [name.toLowerCase().replace(/[-_]/g, ' ')],
    payload: profile.getPayloads(),
    service: profile.getServices(),
  };
  return signatures.find(({field, pattern}) =>
    values[field].some(value => pattern.test(value)),
  );
};

export const classifyDevice = (profile: DeviceProfile): DeviceIdentity => {
  const name = profile.getName();
  const companyIds = profile.getCompanyIds();
  const manufacturerId =
    companyIds.find(id => id in companies) ?? companyIds[0] ?? null;
  const [companyName = null, companyKind = 'other'] =
    (manufacturerId === null ? undefined : companies[manufacturerId]) ?? [];
  // A camera maker's product stays a camera when its owner names it "Lamp".
  const signature =
    findSignature(cameraSignatures, profile, name) ??
    (isCameraKind(companyKind)
      ? undefined
      : findSignature(consumerSignatures, profile, name));
  const kind = signature?.kind ?? companyKind;
  // Every iBeacon carries Apple's identifier, whoever made it.
  const vendor =
    kind === 'beacon' && companyName === 'Apple'
      ? null
      : (signature?.vendor ?? companyName);
  const identity = {name, manufacturerId, vendor, kind};

  if (isCameraKind(kind)) {
    const evidence = signature?.field ?? 'manufacturer';
    return {...identity, flag: 'camera_like', evidence};
  }
  const isUnknown = name === null && vendor === null && kind === 'other';
  return {...identity, flag: isUnknown ? 'unknown' : null, evidence: null};
};
