// npm runs this on every install. Only an install from a git URL, begun in some other
// folder, needs the build now: in a checkout, `npm start` and `npm test` do their own.
import {execSync} from 'node:child_process';
import {realpathSync} from 'node:fs';
import path from 'node:path';

const begunIn = realpathSync(process.env.INIT_CWD ?? '.') + path.sep;
if (!begunIn.startsWith(realpathSync('.') + path.sep)) {
  execSync('npm run --silent build', {stdio: 'inherit'});
}
