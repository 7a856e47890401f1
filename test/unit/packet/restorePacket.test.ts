import * as fc from 'fast-check';

import { createLongestRecords } from '../../../dev/sample-data/createLongestRecords';
import { createSampleRecords } from '../../../dev/sample-data/createSampleRecords';
import { generateRecords } from '../../../dev/sample-data/generateRecords';
import {
  REFERENCE_DATE,
  createDecision,
  createFlag,
} from '../../../dev/sample-data/recordBuilders';
import { openSqlJsConnection } from '../../../dev/scripts/sqlJsConnection';
import { openSqliteRepository } from '../../../src/database/sqliteRepository';
import { MAX_PACKET_BYTE_COUNT } from '../../../src/domain/packet';
import { parsePacket } from '../../../src/domain/parsePacket';
import { EMPTY_REGISTER, applyRegisterChange } from '../../../src/domain/registerChange';
import { exportPacket } from '../../../src/services/packet/exportPacket';
import { pickPacket, restorePacket } from '../../../src/services/packet/restorePacket';
import { serializePacketJson } from '../../../src/services/packet/serializePacketJson';
import { createServiceContext } from '../../../src/services/serviceContext';
import { createFakePlatform } from '../../fakes/fakePlatform';
import packetVersion1 from '../../fixtures/packet-v1.json';
import { createTestContext } from '../../support/createTestContext';
import {
  ALL_OPTIONS,
  EXPORTED_AT,
  JSON_REQUEST,
  createPacketJson,
  createState,
} from './packetBuilders';

const STORED_RECORDS = { flags: [createFlag('flag.stored')] };
const PACKET_RECORDS = {
  flags: [createFlag('flag.a')],
  dependencies: [],
  branchTests: [],
  decisions: [],
};

/** Restores `text` into empty SQLite, restarts, and returns the packet that is then exported. */
async function restoreAndExport(text: string) {
  const connection = await openSqlJsConnection();
  const { platform, device } = createFakePlatform(await openSqliteRepository(connection));
  const context = await createServiceContext(platform);
  device.nextPickedFile = { name: 'packet.json', content: text };
  const file = await pickPacket(context);
  if (file?.status !== 'valid') throw new Error(`Packet was refused: ${JSON.stringify(file)}`);
  await restorePacket(context, file.packet);
  await exportPacket(await createServiceContext(platform), JSON_REQUEST);
  connection.database.close();
  return JSON.parse([...device.cachedFiles.values()][0] as string);
}

function exportStoredRecords(records) {
  return createPacketJson(applyRegisterChange(EMPTY_REGISTER, records));
}

async function expectRoundTrip(text: string) {
  const expectedPacket = { ...JSON.parse(text), exportedAt: expect.any(String) };
  expect(await restoreAndExport(text)).toEqual(expectedPacket);
}

async function pickContent(content: string | Uint8Array) {
  const { context, device } = await createTestContext();
  device.nextPickedFile = { name: 'packet.json', content };
  return pickPacket(context);
}

describe('export, restore and export again is equal but for exportedAt', () => {
  test('for any register and any text', async () => {
    const seeds = fc.integer({ min: 1, max: 1_000_000 });
    const texts = fc.string({ unit: 'binary', maxLength: 70 });
    await fc.assert(
      fc.asyncProperty(fc.nat(12), seeds, texts, async (flagCount, seed, text) => {
        const records = generateRecords(flagCount, REFERENCE_DATE, seed);
        records.flags.push(createFlag('any.text', { name: text, team: text, tags: [`#${text}`] }));
        records.decisions.push(createDecision('any', null, { rationale: `#${text}` }));
        await expectRoundTrip(exportStoredRecords(records));
      }),
    );
  });

  test.each([
    ['the version 1 fixture', JSON.stringify(packetVersion1)],
    ['the sample dataset', exportStoredRecords(createSampleRecords(REFERENCE_DATE))],
    ['every field at its limit', createPacketJson(createLongestRecords(REFERENCE_DATE))],
    ['an empty register', createPacketJson({})],
  ])('for %s', (_name, text) => expectRoundTrip(text));
});

test('any partial packet can be restored', () => {
  const state = createState(createSampleRecords(REFERENCE_DATE));
  fc.assert(
    fc.property(
      fc.subarray(state.flags.map(({ id }) => id)),
      fc.boolean(),
      (flagIds, includesLog) => {
        const options = { ...ALL_OPTIONS, includesLog };
        const text = serializePacketJson(
          state,
          { kind: 'selection', flagIds },
          options,
          EXPORTED_AT,
        );
        expect(parsePacket(text).status).toBe('valid');
      },
    ),
  );
});

describe('pickPacket', () => {
  test('accepts a byte-order mark', async () => {
    expect(await pickContent(`\uFEFF${createPacketJson({})}`)).toMatchObject({ status: 'valid' });
  });

  test('refuses a file that is cut inside a character', async () => {
    const bytes = Buffer.from('{"name":"検').subarray(0, -1);

    expect(await pickContent(bytes)).toMatchObject({ defect: { code: 'not_utf8' } });
  });

  test('refuses a file over 64 MB without reading it', async () => {
    const { context } = await createTestContext();
    context.platform.filePicker.pickFile = async () => ({
      name: 'packet.json',
      byteCount: MAX_PACKET_BYTE_COUNT + 1,
      readBytes: () => Promise.reject(new Error('readBytes was called')),
      deleteCopy: () => undefined,
    });

    expect(await pickPacket(context)).toMatchObject({ defect: { code: 'too_large' } });
  });
});

describe('restorePacket', () => {
  test('keeps the settings', async () => {
    const settings = { defaultExpiryDays: 30, noticeAcknowledged: true };
    const { context } = await createTestContext({ ...STORED_RECORDS, settings });

    await restorePacket(context, PACKET_RECORDS);

    expect(context.stores.register.getState()).toMatchObject({ ...PACKET_RECORDS, settings });
  });

  test('clears the selection of replaced flags', async () => {
    const { context } = await createTestContext(STORED_RECORDS);
    context.stores.selection.getState().setSelectedFlagIds(['flag.stored']);

    await restorePacket(context, PACKET_RECORDS);

    expect(context.stores.selection.getState().selectedFlagIds).toEqual([]);
  });

  test('changes nothing if the write fails', async () => {
    const { context, repository } = await createTestContext(STORED_RECORDS);
    repository.failNextWrite();

    await expect(restorePacket(context, PACKET_RECORDS)).rejects.toThrow('disk I/O error');

    expect(context.stores.register.getState()).toMatchObject(STORED_RECORDS);
  });
});
