import { createHash, X509Certificate } from 'node:crypto';

import { OperatorError } from '../operatorError';

const PEM_CERTIFICATE_START = /(?=-----BEGIN CERTIFICATE-----)/;

interface Authority {
  certificate: X509Certificate;
  /** The hash of the public key, which a renewed authority keeps. */
  keyId: string;
  notBefore: Date;
  notAfter: Date;
}

/** `description` names the source of `pem` in the error message. */
export function parseCertificate(
  pem: string | Buffer,
  description: string,
): X509Certificate {
  try {
    return new X509Certificate(pem);
  } catch {
    throw new OperatorError(`${description} is not a PEM certificate`);
  }
}

function parseAuthority(pem: string, index: number): Authority {
  const description = `Entry ${index + 1} of TRUSTED_CA_FILE`;
  const certificate = parseCertificate(pem, description);
  if (!certificate.ca) {
    throw new OperatorError(
      `${description} is not an authority: it lacks basicConstraints CA:TRUE`,
    );
  }
  const key = certificate.publicKey.export({ type: 'spki', format: 'der' });
  return {
    certificate,
    keyId: createHash('sha256').update(key).digest('hex'),
    notBefore: new Date(certificate.validFrom),
    notAfter: new Date(certificate.validTo),
  };
}

/** The issuing authorities of TRUSTED_CA_FILE. Each counts while it is valid. */
export class TrustedAuthorities {
  private readonly authorities: Authority[];

  constructor(pem: string) {
    this.authorities = pem
      .split(PEM_CERTIFICATE_START)
      .filter(block => PEM_CERTIFICATE_START.test(block))
      .map(parseAuthority);
  }

  getKeyIds(now: Date): string[] {
    return this.getValidAuthorities(now).map(authority => authority.keyId);
  }

  /** Returns the key id of the authority whose signature `certificate` has. */
  findIssuerKeyId(certificate: X509Certificate, now: Date): string | undefined {
    return this.getValidAuthorities(now).find(
      authority =>
        certificate.checkIssued(authority.certificate) &&
        certificate.verify(authority.certificate.publicKey),
    )?.keyId;
  }

  private getValidAuthorities(now: Date): Authority[] {
    return this.authorities.filter(
      ({ notBefore, notAfter }) => notBefore <= now && now < notAfter,
    );
  }
}
