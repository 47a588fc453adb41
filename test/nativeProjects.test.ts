import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {mdnsServiceTypes} from '../domain/wifi/mdnsServiceTypes';

const repositoryRoot = path.join(__dirname, '..');

const readProjectFile = filePath =>
  readFileSync(path.join(repositoryRoot, filePath), 'utf8');

const findCaptures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

describe('the iOS project', () => {
  const infoPlist = readProjectFile('ios/HiddenCameraFinder/Info.plist');
  const xcodeProject = readProjectFile(
    'ios/HiddenCameraFinder.xcodeproj/project.pbxproj',
  );
  const fileNames = readdirSync(
    path.join(repositoryRoot, 'ios/HiddenCameraFinder'),
  ).filter(fileName => !fileName.startsWith('.'));

  // Entries of a build phase end in a comma; their definitions do not.
  const findBuildPhaseFiles = phaseName =>
    findCaptures(
      xcodeProject,
      new RegExp(`/\\* (\\S+) in ${phaseName} \\*/,`, 'g'),
    ).sort();

  test('declares exactly the mDNS service types that the scan browses', () => {
    const [bonjourArray] = findCaptures(
      infoPlist,
      /<key>NSBonjourServices<\/key>\s*<array>(.*?)<\/array>/gs,
    );

    expect(findCaptures(bonjourArray, /<string>(.*?)<\/string>/g)).toEqual(
      mdnsServiceTypes,
    );
  });

  test('references every file of the app directory and no missing file', () => {
    const referencedFileNames = findCaptures(
      xcodeProject,
      /path = HiddenCameraFinder\/(\S+);/g,
    );

    expect(referencedFileNames.sort()).toEqual([...fileNames].sort());
  });

  test('compiles every source file', () => {
    const sourceFileNames = fileNames.filter(fileName =>
      /\.(swift|mm?)$/.test(fileName),
    );

    expect(findBuildPhaseFiles('Sources')).toEqual(sourceFileNames.sort());
  });

  test('bundles the icons, the launch screen and the privacy manifest', () => {
    expect(findBuildPhaseFiles('Resources')).toEqual([
      'Images.xcassets',
      'LaunchScreen.storyboard',
      'PrivacyInfo.xcprivacy',
    ]);
  });

  test.each([
    'NSBluetoothAlwaysUsageDescription',
    'NSBluetoothPeripheralUsageDescription',
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
  ])('has a text for %s', key => {
    expect(infoPlist).toMatch(new RegExp(`<key>${key}</key>\\s*<string>\\w`));
  });
});

test('the Android manifest declares every permission that the app requests', () => {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  const requestedPermissions = findCaptures(
    readProjectFile('native/permissions.ts'),
    /\bANDROID\.(\w+)/g,
  );

  expect(requestedPermissions).toContain('CAMERA');
  expect(findCaptures(manifest, /"android\.permission\.(\w+)"/g)).toEqual(
    expect.arrayContaining(requestedPermissions),
  );
});
