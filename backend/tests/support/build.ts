import { run } from '../../../scripts/lib/run';

/** Once for the whole run, since test files that each rebuilt the command would pull it from under one another. */
export const setup = () => run('npm run build --silent server');
