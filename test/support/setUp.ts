import * as fc from 'fast-check';
import { resetPhone } from '@/test/doubles/phone';
import { NOW, setTimeZone } from './clock';

// Its main file is an ES module, which Jest cannot load.
jest.mock('unzipit', () => jest.requireActual('unzipit/dist/unzipit.js'));

fc.configureGlobal({ seed: 20270107, numRuns: 100 });

beforeEach(() => {
  resetPhone();
  setTimeZone('Asia/Seoul');
  // The date stands still until a test moves it with jest.setSystemTime; timers run as usual.
  const timers = ['Timeout', 'Interval', 'Immediate'].flatMap((name) => [`set${name}`, `clear${name}`]);
  jest.useFakeTimers({
    now: new Date(NOW),
    doNotFake: [...timers, 'nextTick', 'queueMicrotask', 'performance', 'hrtime'],
  });
});
