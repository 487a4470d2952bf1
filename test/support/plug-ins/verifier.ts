import { devVerifier } from '@/dev/server/dev-verifier';

export default async function createVerifier() {
  return devVerifier;
}
