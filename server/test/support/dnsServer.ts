// A DNS server for one kind of query. The message format is that of RFC 1035, section 4.1.
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { LOOPBACK_ADDRESS } from '../../dev/loopback.ts';

const HEADER_LENGTH = 12;
const RESPONSE_CODES = { NOERROR: 0, SERVFAIL: 2, NXDOMAIN: 3, REFUSED: 5 };
const POINTER_TO_QUESTION_NAME = [0xc0, HEADER_LENGTH];
const TYPE_TXT_CLASS_IN = [0, 16, 0, 1];
const TTL_ONE_HOUR = [0, 0, 0x0e, 0x10];

interface DnsAnswer {
  code: keyof typeof RESPONSE_CODES;
  /** Each record is a list of strings, of less than 256 bytes in total. */
  records?: string[][];
}

function encodeRecord(strings: string[]): number[] {
  const data = strings.flatMap((text) => [text.length, ...Buffer.from(text)]);
  return [
    ...POINTER_TO_QUESTION_NAME,
    ...TYPE_TXT_CLASS_IN,
    ...TTL_ONE_HOUR,
    0,
    data.length,
    ...data,
  ];
}

function encodeResponse(query: Buffer, { code, records = [] }: DnsAnswer): Buffer {
  const queryId = query.subarray(0, 2);
  const flags = [0x81, 0x80 | RESPONSE_CODES[code]];
  const sectionCounts = [0, 1, 0, records.length, 0, 0, 0, 0];
  const nameEnd = query.indexOf(0, HEADER_LENGTH) + 1;
  const question = query.subarray(HEADER_LENGTH, nameEnd + TYPE_TXT_CLASS_IN.length);
  return Buffer.from([
    ...queryId,
    ...flags,
    ...sectionCounts,
    ...question,
    ...records.flatMap(encodeRecord),
  ]);
}

/** Returns the server's address:port. Without `answer`, the server never responds. */
export async function startDnsServer(answer?: DnsAnswer): Promise<string> {
  const socket = createSocket('udp4', (query, sender) => {
    if (answer) socket.send(encodeResponse(query, answer), sender.port, sender.address);
  });
  await once(socket.bind(0, LOOPBACK_ADDRESS), 'listening');
  onTestFinished(() => void socket.close());
  return `${LOOPBACK_ADDRESS}:${socket.address().port}`;
}
