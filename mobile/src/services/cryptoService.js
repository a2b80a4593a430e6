import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

const toHex = (buffer) =>
  Array.from(new Uint8Array(buffer), (byte) => byte.toString(16).padStart(2, '0')).join('');

const cryptoService = {
  newId: () => randomUUID(),
  sha256: async (bytes) => toHex(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
};

export default cryptoService;
