import { readFileSync } from 'node:fs';
import { OPEN_SOURCE_PROJECTS } from '../openSourceProjects';

const PACKAGED_PROJECTS = Object.values(OPEN_SOURCE_PROJECTS)
  .flat()
  .filter(({ packageName }) => packageName);

function readManifest(directory) {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
}

describe('OPEN_SOURCE_PROJECTS', () => {
  it.each(PACKAGED_PROJECTS)('states the licence that $packageName declares', ({ packageName, licence }) => {
    expect(readManifest(`node_modules/${packageName}`).license.split(' AND ')).toContain(licence);
  });

  it('lists every dependency of the app, with the Expo modules under Expo', () => {
    const thirdPartyNames = Object.keys(readManifest('.').dependencies).filter(
      (name) => !/^(?:expo-|@snapdue\/)/.test(name),
    );

    expect(PACKAGED_PROJECTS.map(({ packageName }) => packageName)).toEqual(
      expect.arrayContaining(thirdPartyNames),
    );
  });
});
