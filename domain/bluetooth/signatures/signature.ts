import type {BleDeviceKind} from '../bleDevice';

export type SignatureField = 'name' | 'payload' | 'service';

export interface Signature {
  field: SignatureField;
  pattern: RegExp;
  kind: BleDeviceKind;
  vendor: string | null;
}

type SignatureRow = [pattern: RegExp, kind: BleDeviceKind, vendor?: string];

/**
 * A name is matched in lower case, with spaces for `-` and `_`. Payloads and
 * services are matched in the forms that `DeviceProfile` returns.
 */
export const createSignatures = (
  field: SignatureField,
  rows: SignatureRow[],
): Signature[] =>
  rows.map(([pattern, kind, vendor = null]) => ({
    field,
    pattern,
    kind,
    vendor,
  }));
