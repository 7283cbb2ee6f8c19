import { execFileSync } from 'node:child_process';
import { X509Certificate } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Makes certificates with the real `openssl` program in a temporary directory. */
export class OpenSsl {
  private readonly directory = mkdtempSync(join(tmpdir(), 'siegelpost-'));

  createAuthority(name: string, keyOptions = '-newkey rsa:2048'): void {
    this.runCommand(
      `req -x509 ${keyOptions} -noenc -subj /CN=${name} -keyout ${name}.key -out ${name}.pem`,
    );
  }

  issueCertificate(name: string, authorityName: string, options: string): void {
    this.runCommand(
      `req -x509 -CA ${authorityName}.pem -CAkey ${authorityName}.key ${options} -noenc -subj /CN=${name} -keyout ${name}.key -out ${name}.pem`,
    );
  }

  readCertificate(name: string): X509Certificate {
    return new X509Certificate(
      readFileSync(join(this.directory, `${name}.pem`)),
    );
  }

  exportPkcs12(name: string, pin: string, options = ''): Buffer {
    return this.runCommand(
      `pkcs12 -export -in ${name}.pem -inkey ${name}.key -passout stdin ${options}`,
      `${pin}\n`,
    );
  }

  removeFiles(): void {
    rmSync(this.directory, { recursive: true });
  }

  private runCommand(command: string, input = ''): Buffer {
    return execFileSync('openssl', command.trim().split(/ +/), {
      cwd: this.directory,
      input,
      stdio: 'pipe',
    });
  }
}
