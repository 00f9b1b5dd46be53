import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST = 'ios/Casebound/Info.plist';
const APP_DELEGATE = 'ios/Casebound/AppDelegate.swift';

let projectDirectory;

const readGeneratedFile = (relativePath) => readFileSync(path.join(projectDirectory, relativePath), 'utf8');

// Prebuild only writes source files from the template that ships with Expo. It needs no platform SDK.
beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'casebound-prebuild-'));
  for (const name of ['package.json', 'app.json', 'assets', 'plugins']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'), 'junction');
  const cliArguments = [
    'prebuild',
    '--no-install',
    '--template',
    path.resolve('node_modules/expo/template.tgz'),
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  test.each(['INTERNET', 'CAMERA', 'RECORD_AUDIO'])('a release build has no %s permission', (permission) => {
    const declarations = readGeneratedFile(ANDROID_MANIFEST).match(
      new RegExp(`<[^<]*permission.${permission}"[^>]*>`, 'g'),
    );
    expect(declarations).toEqual([expect.stringContaining('tools:node="remove"')]);
  });

  test('a debug build can reach Metro', () => {
    expect(readGeneratedFile('android/app/src/debug/AndroidManifest.xml')).toContain(
      'permission.INTERNET" tools:node="replace"',
    );
  });

  test('the storage cap is raised', () => {
    expect(readGeneratedFile('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=4096');
  });

  test('cloud backup is off', () => {
    expect(readGeneratedFile(ANDROID_MANIFEST)).toContain('android:allowBackup="false"');
  });

  test('device transfer excludes files and databases', () => {
    expect(readGeneratedFile(ANDROID_MANIFEST)).toContain('@xml/data_extraction_rules');
    expect(readGeneratedFile('android/app/src/main/res/xml/data_extraction_rules.xml')).toMatch(
      /<device-transfer>.*domain="file".*domain="database"/s,
    );
  });

  test('the app switcher gets no screenshot', () => {
    expect(readGeneratedFile('android/app/src/main/java/app/casebound/MainActivity.kt')).toContain(
      'setRecentsScreenshotEnabled(false)',
    );
  });
});

// Expo generates no iOS project on Windows.
(process.platform === 'win32' ? describe.skip : describe)('iOS', () => {
  test('asks for photo access and nothing else', () => {
    expect(
      readGeneratedFile(INFO_PLIST)
        .match(/NS\w+UsageDescription/g)
        .sort(),
    ).toEqual(['NSPhotoLibraryAddUsageDescription', 'NSPhotoLibraryUsageDescription']);
  });

  test('records are excluded from iCloud backups', () => {
    expect(readGeneratedFile(INFO_PLIST)).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
  });

  test('files are excluded from iCloud backups', () => {
    expect(readGeneratedFile(APP_DELEGATE)).toMatch(/"cases".*isExcludedFromBackup = true/s);
  });

  test('PDF views are not recycled', () => {
    expect(readGeneratedFile('ios/Casebound/PdfViewRecycling.m')).toMatch(
      /shouldBeRecycled\s*{\s*return NO;/,
    );
    expect(readGeneratedFile('ios/Casebound.xcodeproj/project.pbxproj')).toContain(
      'PdfViewRecycling.m in Sources',
    );
  });

  test('the app switcher snapshot is covered', () => {
    expect(readGeneratedFile(APP_DELEGATE)).toMatch(
      /applicationWillResignActive.*addSubview\(appSwitcherCover\)/s,
    );
  });
});
