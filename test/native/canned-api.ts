import axios from 'axios';

const accountId = '0b1f6f0e-5d0c-4c57-9a55-6d1a3e1c0001';
const createdAt = '2026-01-05T19:00:00.000Z';
const child = { name: 'Maryam', age: 6, gender: 'girl' };

export const story = {
  id: '0b1f6f0e-5d0c-4c57-9a55-6d1a3e1c0002',
  accountId,
  title: 'مريم والبذرة',
  childIds: [],
  childSnapshot: [child],
  valueIds: ['patience'],
  challengeId: null,
  theme: null,
  language: 'ar',
  voice: 'warm',
  audioUrl: '/audio',
  durationSec: 300,
  status: 'ready',
  failureReason: null,
  createdAt,
  positionSec: 130,
  paragraphCount: 2,
  favourite: false,
  sequelOf: null,
  text: 'زرعت مريم بذرة.\n\nوانتظرت حتى كبرت.',
  paragraphStartsSec: [3, 200],
  previousPart: null,
  nextParts: [],
};

const progress = () => ({
  accountId,
  storyId: story.id,
  positionSec: story.positionSec,
  updatedAt: createdAt,
});

const answers = {
  '/health': () => ({}),
  '/account': () => ({
    id: accountId,
    authSubject: 'parent@example.com',
    createdAt,
    uiLanguage: 'en',
    defaultVoice: 'warm',
    defaultStoryLanguage: 'en',
    creditBalance: 2,
    freeCreditsGranted: true,
  }),
  '/children': () => ({ items: [] }),
  '/stories': ({ params }) => ({ items: params.favourite ? [] : [story] }),
  '/progress/latest': () => ({ ...progress(), story }),
  [`/stories/${story.id}`]: () => story,
  [`/stories/${story.id}/audio`]: () => new ArrayBuffer(8),
  [`/stories/${story.id}/progress`]: ({ data }) => {
    story.positionSec = JSON.parse(data).positionSec;
    return progress();
  },
};

/** Answers the app's requests for one parent with one story, with no network. */
export function answerRequests() {
  axios.defaults.adapter = async (config) => ({ config, status: 200, data: answers[config.url](config) });
}
