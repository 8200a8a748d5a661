// A WebAuthn authenticator in memory. It runs in Node and in the browser, so it uses WebCrypto only.

interface SoftwarePasskeys {
  create(options: object): Promise<object | null>;
  get(options: object): Promise<object | null>;
}

interface CreationOptions {
  challenge: string;
  rp: { id: string };
  user: { id: string };
  excludeCredentials?: { id: string }[];
}

interface RequestOptions {
  challenge: string;
  rpId: string;
}

interface Credential {
  id: string;
  rpId: string;
  userHandle: string;
  privateKey: CryptoKey;
}

type Bytes = number[];

const ES256 = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const USER_PRESENT_AND_VERIFIED = 0x05;
const HAS_CREDENTIAL = 0x40;
/** Passkeys that sync between phones do not count their uses. */
const NO_COUNTER = [0, 0, 0, 0];
const NO_MAKER_ID = Array<number>(16).fill(0);

/** Answers null where a phone would show no passkey to choose, or decline to make a second one. */
export function softwarePasskeys(): SoftwarePasskeys {
  const newestFirst: Credential[] = [];
  return {
    async create(options) {
      const { challenge, rp, user, excludeCredentials = [] } = options as CreationOptions;
      const held = newestFirst.map(({ id }) => id);
      if (excludeCredentials.some(({ id }) => held.includes(id))) return null;

      const { publicKey, privateKey } = await crypto.subtle.generateKey(ES256, false, ['sign']);
      const id = [...crypto.getRandomValues(new Uint8Array(16))];
      newestFirst.unshift({ id: base64url(id), rpId: rp.id, userHandle: user.id, privateKey });
      const header = await authenticatorData(rp.id, USER_PRESENT_AND_VERIFIED | HAS_CREDENTIAL);
      const data = [...header, ...NO_MAKER_ID, 0, id.length, ...id, ...(await coseKey(publicKey))];
      return credentialJson(base64url(id), {
        clientDataJSON: base64url(clientData('webauthn.create', challenge, rp.id)),
        attestationObject: base64url(attestationObject(data)),
      });
    },

    async get(options) {
      const { challenge, rpId } = options as RequestOptions;
      const credential = newestFirst.find((one) => one.rpId === rpId);
      if (!credential) return null;

      const client = clientData('webauthn.get', challenge, rpId);
      const data = await authenticatorData(rpId, USER_PRESENT_AND_VERIFIED);
      const signature = await sign(credential.privateKey, [...data, ...(await sha256(client))]);
      return credentialJson(credential.id, {
        clientDataJSON: base64url(client),
        authenticatorData: base64url(data),
        signature: base64url(signature),
        userHandle: credential.userHandle,
      });
    },
  };
}

function credentialJson(id: string, response: object): object {
  return { id, rawId: id, type: 'public-key', response, clientExtensionResults: {} };
}

/** With the origin that iOS gives an app. */
function clientData(type: string, challenge: string, rpId: string): Bytes {
  return utf8(JSON.stringify({ type, challenge, origin: `https://${rpId}` }));
}

async function authenticatorData(rpId: string, flags: number): Promise<Bytes> {
  return [...(await sha256(utf8(rpId))), flags, ...NO_COUNTER];
}

/** The CBOR map { kty: EC2, alg: ES256, crv: P-256, x, y }. */
async function coseKey(publicKey: CryptoKey): Promise<Bytes> {
  const point = bytesOf(await crypto.subtle.exportKey('raw', publicKey));
  const [x, y] = [point.slice(1, 33), point.slice(33)];
  return [0xa5, 0x01, 0x02, 0x03, 0x26, 0x20, 0x01, 0x21, ...cborBytes(x), 0x22, ...cborBytes(y)];
}

/** The CBOR map { fmt: "none", attStmt: {}, authData }. */
function attestationObject(authData: Bytes): Bytes {
  const format = [...cborText('fmt'), ...cborText('none')];
  const statement = [...cborText('attStmt'), 0xa0];
  return [0xa3, ...format, ...statement, ...cborText('authData'), ...cborBytes(authData)];
}

function cborText(text: string): Bytes {
  return [0x60 + text.length, ...utf8(text)];
}

function cborBytes(bytes: Bytes): Bytes {
  return [0x58, bytes.length, ...bytes];
}

/** WebCrypto gives r and s side by side, and WebAuthn wants them as a DER sequence. */
async function sign(key: CryptoKey, message: Bytes): Promise<Bytes> {
  const pair = bytesOf(await crypto.subtle.sign(ES256, key, new Uint8Array(message)));
  const integers = [...derInteger(pair.slice(0, 32)), ...derInteger(pair.slice(32))];
  return [0x30, integers.length, ...integers];
}

/** No leading zeros, except one that keeps the number positive. */
function derInteger(bytes: Bytes): Bytes {
  const [first = 0, ...rest] = bytes.slice(bytes.findIndex((byte) => byte !== 0));
  const digits = first < 0x80 ? [first, ...rest] : [0, first, ...rest];
  return [0x02, digits.length, ...digits];
}

async function sha256(bytes: Bytes): Promise<Bytes> {
  return bytesOf(await crypto.subtle.digest('SHA-256', new Uint8Array(bytes)));
}

function bytesOf(buffer: ArrayBuffer): Bytes {
  return [...new Uint8Array(buffer)];
}

function utf8(text: string): Bytes {
  return [...new TextEncoder().encode(text)];
}

function base64url(bytes: Bytes): string {
  const base64 = btoa(String.fromCharCode(...bytes));
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}
