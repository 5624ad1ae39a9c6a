export { common } from './common';

export { problems } from './problems';

export { terms } from './terms';
