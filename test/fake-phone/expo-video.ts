import { FakePhone } from './fake-phone';

export const createVideoPlayer = (source) => FakePhone.current.createPlayer(source);
