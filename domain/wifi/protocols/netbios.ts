import {Buffer} from 'buffer';
import {createEvidence} from '../evidence';
import type {UdpProtocol} from './udpProtocol';

const PORT = 137;
const NAME_COUNT_OFFSET = 56;
const NAME_LENGTH = 15;
const ENTRY_LENGTH = 18;
const WORKSTATION_SUFFIX = 0x00;
const GROUP_FLAG = 0x80;
const MAC_LENGTH = 6;

/** A node status request for the wildcard name (RFC 1002, section 4.2.17). */
const STATUS_REQUEST = Buffer.concat([
  Buffer.from('4e420000000100000000000020', 'hex'),
  Buffer.from('CK'.padEnd(32, 'A')),
  Buffer.from('0000210001', 'hex'),
]);

/** Names Windows computers and network drives. */
export const netbios: UdpProtocol = {
  port: PORT,
  group: null,
  createQueries: () => [STATUS_REQUEST],
  parseReply: (data, sender) => {
    if (sender.port !== PORT) {
      return [];
    }
    const nameCount = data.readUInt8(NAME_COUNT_OFFSET);
    const getEntryOffset = (index: number) =>
      NAME_COUNT_OFFSET + 1 + index * ENTRY_LENGTH;
    const nameOffset = Array.from({length: nameCount}, (_, index) =>
      getEntryOffset(index),
    ).find(
      offset =>
        data.readUInt8(offset + NAME_LENGTH) === WORKSTATION_SUFFIX &&
        (data.readUInt8(offset + NAME_LENGTH + 1) & GROUP_FLAG) === 0,
    );
    const macOffset = getEntryOffset(nameCount);
    return createEvidence({
      reply: 'netbios',
      hostname:
        nameOffset &&
        data.toString('latin1', nameOffset, nameOffset + NAME_LENGTH),
      mac: data.toString('hex', macOffset, macOffset + MAC_LENGTH),
    });
  },
};
