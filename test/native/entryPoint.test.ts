import {readText} from './projectFiles';

test('the handler for reminder taps is imported for its effect, which Metro never delays', () => {
  expect(readText('index.js')).toMatch(/^import '.*\/notificationTaps';$/m);
});
