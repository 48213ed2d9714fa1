import {createPlaywrightConfig} from '../harness/createPlaywrightConfig';

export default createPlaywrightConfig({
  testDirectory: 'test/screenshots',
  isSeeded: true,
});
