import {createPlaywrightConfig} from './test/harness/createPlaywrightConfig';

export default createPlaywrightConfig({
  testDirectory: 'test/e2e',
  isSeeded: false,
});
