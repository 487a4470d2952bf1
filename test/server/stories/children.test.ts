import { describe, expect, it } from 'vitest';

import { childSchema } from '@shared/contracts/children';

import { addChild } from '../../support/stories';
import { storyWorld } from './support';

const world = storyWorld();

describe('children', () => {
  it('are added as typed, changed one field at a time, listed in order and deleted', async () => {
    const { parent } = world;
    const first = await addChild(parent, {
      name: '  Ai\u0308cha ',
      age: '٧',
      description: 'Loves\r\nsnails',
    });
    const second = await addChild(parent, { name: 'Muhammad', gender: 'boy' });
    expect(childSchema.strict().parse(first)).toMatchObject({
      name: 'Aïcha',
      age: 7,
      description: 'Loves snails',
    });

    const { body: changed } = await parent.patch(`/children/${first.id}`, { spokenName: 'Eye-sha' });
    expect(changed).toEqual({ ...first, spokenName: 'Eye-sha', updatedAt: changed.updatedAt });
    expect(changed.updatedAt > first.updatedAt).toBe(true);
    expect((await parent.get('/children')).body.items).toEqual([changed, second]);

    expect((await parent.delete(`/children/${first.id}`)).status).toBe(204);
    expect((await parent.get('/children')).body.items).toEqual([second]);
  });

  it.each([
    ['name', 'fuck this', 'profanity'],
    ['spokenName', 'fuck this', 'profanity'],
    ['description', '+1 415 555 0132', 'contact'],
  ])('are not saved with a rejected %s, and the answer says why', async (field, text, reason) => {
    const { parent } = world;
    const child = await addChild(parent);
    const rejected = { status: 422, body: { error: { code: 'content_rejected', field, reason } } };

    expect(await parent.post('/children', { ...child, [field]: text })).toMatchObject(rejected);
    expect(await parent.patch(`/children/${child.id}`, { [field]: text })).toMatchObject(rejected);
    expect((await parent.get('/children')).body.items).toEqual([child]);
  });
});

describe('a content check', () => {
  it('answers before a form is sent', async () => {
    const check = (text) => world.parent.post('/content-checks', { field: 'theme', text, language: 'en' });
    expect((await check('A picnic by the river')).status).toBe(204);
    expect((await check('')).status).toBe(204);
    expect(await check('the king murders everyone')).toMatchObject({
      status: 422,
      body: { error: { field: 'theme', reason: 'violence' } },
    });
  });
});
