import { describe } from 'node:test';
import { checkAndroidProject } from './androidProject.mjs';
import { ask, prebuild } from './prebuild.mjs';
import { checkXcodeProject } from './xcodeProject.mjs';

prebuild();
const config = ask('cli', ['config']);
const linked = (platform) => ask('autolinking', ['resolve', '--platform', platform]).modules;

describe('iOS', () => checkXcodeProject(config, linked('apple')));
describe('Android', () => checkAndroidProject(config, linked('android')));
