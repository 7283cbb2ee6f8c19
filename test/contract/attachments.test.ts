import { UPLOAD_PART_UNIT_BYTES } from '@siegelpost/contract';

import {
  fetchRange,
  fetchReport,
  postPart,
} from '../../src/core/attachments/attachmentApi';
import {
  computeSha256,
  nodeCryptography,
  nodeEncoding,
} from '../fakes/device/nodeCryptography';
import type { ContractClient } from './contractClient';
import { describeContract, expectApiError } from './describeContract';

const { signal } = new AbortController();
const bytes = nodeCryptography.getRandomBytes(UPLOAD_PART_UNIT_BYTES + 10);
const firstPart = bytes.subarray(0, UPLOAD_PART_UNIT_BYTES);
const lastPart = bytes.subarray(UPLOAD_PART_UNIT_BYTES);
const sha256 = computeSha256(bytes);

async function startUpload({ context }: ContractClient, part: Uint8Array) {
  const { id } = await postPart(context, { size: bytes.length }, part, signal);
  return { id, fileName: 'Urteil.pdf', mimeType: 'application/pdf', sha256 };
}

describeContract(createParties => {
  test('the last part completes an upload with its digest', async () => {
    const { lawyer } = await createParties();
    const { id } = await startUpload(lawyer, firstPart);

    const status = await postPart(
      lawyer.context,
      { id, offset: firstPart.length },
      lastPart,
      signal,
    );

    expect(status).toEqual({ id, receivedBytes: bytes.length, sha256 });
  });

  test('a wrong offset is refused with the received byte count', async () => {
    const { lawyer } = await createParties();
    const { id } = await startUpload(lawyer, firstPart);

    await expectApiError(
      postPart(lawyer.context, { id, offset: 0 }, firstPart, signal),
      'wrong_offset',
      { receivedBytes: firstPart.length },
    );
  });

  test('F5: an empty file is complete at once', async () => {
    const { lawyer } = await createParties();

    const status = await postPart(
      lawyer.context,
      { size: 0 },
      new Uint8Array(),
      signal,
    );

    expect(status.sha256).toBe(computeSha256(''));
  });

  test('an unfinished upload cannot be sent', async () => {
    const { lawyer, court } = await createParties();
    const attachment = await startUpload(lawyer, firstPart);

    await expectApiError(
      lawyer.sendMessage([court], { attachments: [attachment] }),
      'attachment_invalid',
      { attachmentId: attachment.id },
    );
  });

  test('a recipient reads a range of the attachment', async () => {
    const { lawyer, court } = await createParties();
    const { attachments } = await court.receiveMessage(lawyer, {
      attachments: [await startUpload(lawyer, bytes)],
    });
    const range = { offset: firstPart.length, length: lastPart.length };

    expect(
      await fetchRange(court.context, attachments[0]!.id, range, signal),
    ).toEqual(lastPart);
  });

  test("another mailbox's upload is not found", async () => {
    const { lawyer, court } = await createParties();
    const { id } = await startUpload(lawyer, bytes);

    await expectApiError(
      fetchRange(court.context, id, { offset: 0, length: 1 }, signal),
      'not_found',
    );
  });

  test('the delivery report is a PDF', async () => {
    const { lawyer, court } = await createParties();
    const { id } = await lawyer.sendMessage([court]);

    const report = await fetchReport(lawyer.context, id, 'de', signal);

    expect(nodeEncoding.decodeUtf8(report.subarray(0, 5))).toBe('%PDF-');
  });
});
