import {execSync} from 'node:child_process';
import {mkdirSync} from 'node:fs';

mkdirSync('release', {recursive: true});
const tarball = execSync('npm pack --silent --pack-destination release');
console.log(`Wrote release/${tarball.toString().trim()}`);
