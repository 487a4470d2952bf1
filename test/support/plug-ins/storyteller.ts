import { createTestStoryteller } from '../../storyteller';

export default async function createStoryteller() {
  return createTestStoryteller();
}
