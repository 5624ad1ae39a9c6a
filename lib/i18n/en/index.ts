export { common } from './common';

export { dashboard } from './dashboard';
export { analytics, charts, hours } from './hours';

export { problems } from './problems';

export { terms } from './terms';
export { backup } from './backup';

export { media } from './media';

export { lock } from './lock';
export { notes } from './notes';
export { settings } from './settings';

export { scan } from './scan';
export { onboarding } from './onboarding';

export { reports } from './reports';

export { aircraft } from './aircraft';
export { swipe } from './swipe';

export { sync } from './sync';
export { records } from './records';

export { tasks } from './tasks';

export { deleted } from './deleted';
