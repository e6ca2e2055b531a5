import { KEYUTIL, KJUR } from 'jsrsasign';
import { createECDH, createHash, sign } from 'node:crypto';

const LEAF_MARK = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_MARK = '1.2.840.113635.100.6.2.1';

type AppleSigner = {
  rootCertificate: string;
  sign: (payload: object) => string;
};

type Party = { name: string; key: KJUR.crypto.ECDSA };

/** The key follows from the name, so every process and every run has the same one. */
function partyNamed(name: string): Party {
  const pair = createECDH('prime256v1');
  pair.setPrivateKey(createHash('sha256').update(name).digest());
  const key = new KJUR.crypto.ECDSA({ curve: 'secp256r1' });
  key.setPrivateKeyHex(pair.getPrivateKey('hex'));
  key.setPublicKeyHex(pair.getPublicKey('hex'));
  return { name: `/CN=${name}`, key };
}

function certify(subject: Party, issuer: Party, mark?: string): string {
  const certificate = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    subject: { str: subject.name },
    issuer: { str: issuer.name },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: subject.key,
    ext: [
      { extname: 'basicConstraints', cA: mark !== LEAF_MARK },
      ...(mark ? [{ extname: mark, extn: { null: '' } }] : []),
    ],
    sigalg: 'SHA256withECDSA',
    cakey: issuer.key,
  });
  return Buffer.from(certificate.getEncodedHex(), 'hex').toString('base64');
}

/** Signs as the App Store does, under a root that only the dev function trusts. */
export function createAppleSigner(authority = 'Stand-in Store'): AppleSigner {
  const root = partyNamed(`${authority} Root`);
  const intermediate = partyNamed(`${authority} Intermediate`);
  const leaf = partyNamed(`${authority} Receipts`);
  const rootCertificate = certify(root, root);
  const header = {
    alg: 'ES256',
    x5c: [
      certify(leaf, intermediate, LEAF_MARK),
      certify(intermediate, root, INTERMEDIATE_MARK),
      rootCertificate,
    ],
  };
  return {
    rootCertificate,
    sign(payload) {
      const content = [header, payload]
        .map(part => Buffer.from(JSON.stringify(part)).toString('base64url'))
        .join('.');
      const signature = sign('sha256', Buffer.from(content), {
        key: KEYUTIL.getPEM(leaf.key, 'PKCS8PRV'),
        dsaEncoding: 'ieee-p1363',
      });
      return `${content}.${signature.toString('base64url')}`;
    },
  };
}
