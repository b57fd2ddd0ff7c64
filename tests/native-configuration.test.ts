import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const MAIN_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST_PATH = 'android/app/src/release/AndroidManifest.xml';

let outputDirectory;

// `expo prebuild` edits package.json, so it runs on a copy of the project.
beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'wardrobe-prebuild-'));
  for (const name of ['app.json', 'package.json', 'plugins', 'assets/icons']) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}, 300_000);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

function readGeneratedFile(relativePath) {
  return readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

function listPermissions(manifestPath, { isRemoved }) {
  return readGeneratedFile(manifestPath)
    .match(/<uses-permission [^>]*>/g)
    .filter((element) => element.includes('tools:node="remove"') === isRemoved)
    .map((element) => element.match(/android:name="[\w.]*\.(\w+)"/)[1])
    .sort();
}

describe('Android', () => {
  it('removes INTERNET from release builds', () => {
    expect(listPermissions(RELEASE_MANIFEST_PATH, { isRemoved: true })).toEqual(['INTERNET']);
  });

  it('declares only storage, vibration and, for debug builds, INTERNET', () => {
    expect(listPermissions(MAIN_MANIFEST_PATH, { isRemoved: false })).toEqual([
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('blocks the install referrer, push, microphone and overlay permissions', () => {
    expect(listPermissions(MAIN_MANIFEST_PATH, { isRemoved: true })).toEqual([
      'BIND_GET_INSTALL_REFERRER_SERVICE',
      'RECEIVE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  it('disables cloud backup', () => {
    expect(readGeneratedFile(MAIN_MANIFEST_PATH)).toContain('android:allowBackup="false"');
  });

  it('keeps the layout left-to-right under a right-to-left system language', () => {
    expect(readGeneratedFile(MAIN_MANIFEST_PATH)).toContain('android:supportsRtl="false"');
  });

  it('has a monochrome layer in the adaptive icon', () => {
    expect(
      readGeneratedFile('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'),
    ).toContain('<monochrome');
  });

  it.each([
    ['values', '#FBFAF7'],
    ['values-night', '#131312'],
  ])('in %s, sets the splash screen background to %s', (directoryName, expectedColor) => {
    expect(readGeneratedFile(`android/app/src/main/res/${directoryName}/colors.xml`)).toContain(
      `<color name="splashscreen_background">${expectedColor}</color>`,
    );
  });
});

describe('iOS', () => {
  it('excludes the Documents directory from iCloud backup at launch', () => {
    expect(readGeneratedFile('ios/Wardrobe/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions[^}]*\.documentDirectory[^}]*isExcludedFromBackup = true/,
    );
  });

  // Without NSPhotoLibraryAddUsageDescription, "Save Image" in the share sheet terminates the app.
  it('has usage descriptions for the camera and the photo library only', () => {
    expect(readGeneratedFile('ios/Wardrobe/Info.plist').match(/NS\w+UsageDescription/g)).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('has no push entitlement, nor any other', () => {
    expect(readGeneratedFile('ios/Wardrobe/Wardrobe.entitlements')).not.toContain('<key>');
  });
});
