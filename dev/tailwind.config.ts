import path from 'node:path';

import appConfig from '../tailwind.config';

export default {
  ...appConfig,
  content: [...appConfig.content, path.join(__dirname, '**/*.tsx')],
};
