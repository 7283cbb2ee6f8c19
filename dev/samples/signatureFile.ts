import forge from 'node-forge';

import { type Credentials, encodeDer } from '../certificates/certificates';
import type { SampleFile } from './sampleFile';

/** A detached PKCS#7 signature of `file`, as courts attach one. */
export function createSignatureFile(
  file: SampleFile,
  { certificatePem, privateKeyPem }: Credentials,
): SampleFile {
  const signedData = forge.pkcs7.createSignedData();
  signedData.content = forge.util.createBuffer(file.buffer.toString('binary'));
  signedData.addCertificate(certificatePem);
  signedData.addSigner({
    key: privateKeyPem,
    certificate: certificatePem,
    digestAlgorithm: forge.pki.oids.sha256 ?? '',
  });
  signedData.sign({ detached: true });
  return {
    name: `${file.name}.p7s`,
    mimeType: 'application/pkcs7-signature',
    buffer: encodeDer(signedData.toAsn1()),
  };
}
