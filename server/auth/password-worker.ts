import { hashSync } from 'bcryptjs';

export interface HashTask {
  secret: string;
  salt: string;
}

export default function hashPassword({ secret, salt }: HashTask): string {
  return hashSync(secret, salt);
}
