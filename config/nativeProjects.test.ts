import { spawnSync } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '..');
/** dev/ is left out, since a release must not need it. */
const RELEASE_PATHS = ['app.config.ts', 'package.json', 'assets', 'config', 'src'];
const SETTINGS = {
  API_URL: 'https://api.example.com',
  RP_ID: 'example.com',
  SENTRY_DSN: 'https://key@sentry.example.com/1',
  SENTRY_ORG: 'example-org',
  SENTRY_PROJECT: 'example-project',
};
const PREBUILD_TIMEOUT_MS = 300_000;
const IMAGE_DIRECTORY = 'assets/images';
const IMAGE_NAMES = readdirSync(path.join(REPOSITORY_DIRECTORY, IMAGE_DIRECTORY));
const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'hanasa-prebuild-'));

/** Runs the Expo CLI with settings in the project's .env file. */
function runExpo(args, settings) {
  const lines = Object.entries(settings).map(([name, value]) => `${name}=${value}`);
  writeFileSync(path.join(projectDirectory, '.env'), lines.join('\n'));
  return spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: { PATH: process.env.PATH, EXPO_OFFLINE: '1' },
    encoding: 'utf8',
  });
}

/** Returns the text of a generated file, with no whitespace between XML tags. */
function readGeneratedFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8').replace(/>\s+</g, '><');
}

beforeAll(() => {
  for (const releasePath of RELEASE_PATHS) {
    cpSync(path.join(REPOSITORY_DIRECTORY, releasePath), path.join(projectDirectory, releasePath), {
      recursive: true,
    });
  }
  // Prebuild decodes an image in JavaScript for each output size, and no test reads a pixel.
  for (const imageName of IMAGE_NAMES) {
    writeFileSync(path.join(projectDirectory, IMAGE_DIRECTORY, imageName), ONE_PIXEL_PNG);
  }
  symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  const { status, stderr } = runExpo(['prebuild', '--no-install'], SETTINGS);
  if (status !== 0) {
    throw new Error(`expo prebuild exited with status ${status}: ${stderr}`);
  }
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

it.each(IMAGE_NAMES)('has %s as a PNG of 1024 by 1024 pixels', (imageName) => {
  const bytes = readFileSync(path.join(REPOSITORY_DIRECTORY, IMAGE_DIRECTORY, imageName));

  expect({
    format: bytes.toString('ascii', 1, 4),
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
  }).toEqual({ format: 'PNG', width: 1024, height: 1024 });
});

describe('the production build', () => {
  it('fails with the reason when API_URL in .env is not HTTPS', () => {
    expect(runExpo(['export'], { ...SETTINGS, API_URL: 'http://api.example.com' })).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/API_URL must be .* HTTPS address.*received "http:/),
    });
  });

  it('passes the API address and the DSN to the app', () => {
    const { stdout } = runExpo(['config', '--type', 'public', '--json'], SETTINGS);

    expect(JSON.parse(stdout).extra).toEqual({
      apiUrl: 'https://api.example.com',
      sentryDsn: 'https://key@sentry.example.com/1',
    });
  });

  it.each(['ios', 'android'])("sets Sentry's upload project on %s", (platform) => {
    expect(readGeneratedFile(`${platform}/sentry.properties`)).toContain(
      'defaults.project=example-project',
    );
  });
});

describe('the iOS project', () => {
  const readIosFile = (fileName) => readGeneratedFile(`ios/Hanasa/${fileName}`);

  it('has the bundle identifier app.hanasa', () => {
    expect(readGeneratedFile('ios/Hanasa.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.hanasa"?;/,
    );
  });

  it('declares the scene delegate that iOS 27 requires', () => {
    expect(readIosFile('Info.plist')).toMatch(
      /<key>UIApplicationSceneManifest<\/key>.*<string>EXExpoAppSceneDelegate<\/string>/,
    );
  });

  it('leaves the start of React Native to the scene delegate', () => {
    expect(readIosFile('AppDelegate.swift')).not.toContain('startReactNative');
  });

  it('is always dark', () => {
    expect(readIosFile('Info.plist')).toContain(
      '<key>UIUserInterfaceStyle</key><string>Dark</string>',
    );
  });

  it('declares English and Japanese', () => {
    expect(readIosFile('Info.plist')).toContain(
      '<key>CFBundleLocalizations</key><array><string>en</string><string>ja</string></array>',
    );
  });

  it('asks for no permission', () => {
    expect(readIosFile('Info.plist').match(/NS\w+UsageDescription/g)).toEqual([
      // expo-dev-client finds Metro with this one, and removes it from a release build.
      'NSLocalNetworkUsageDescription',
    ]);
  });

  it('embeds four weights of Manrope', () => {
    expect(readIosFile('Info.plist').match(/Manrope_\d+/g)).toEqual([
      'Manrope_500',
      'Manrope_600',
      'Manrope_700',
      'Manrope_800',
    ]);
  });

  it('is associated with the passkey domain', () => {
    expect(readIosFile('Hanasa.entitlements')).toContain(
      '<string>webcredentials:example.com</string>',
    );
  });

  it('declares no tracking in its privacy manifest', () => {
    expect(readIosFile('PrivacyInfo.xcprivacy')).toContain('<key>NSPrivacyTracking</key><false/>');
  });

  it('declares only the user id and diagnostics as collected', () => {
    const dataTypePattern = /(?<=DataType<\/key><string>NSPrivacyCollectedDataType)\w+/g;

    expect(readIosFile('PrivacyInfo.xcprivacy').match(dataTypePattern)).toEqual([
      'UserID',
      'CrashData',
      'OtherDiagnosticData',
    ]);
  });

  it('has a navy root view', () => {
    expect(readIosFile('Info.plist')).toContain(
      `<key>RCTRootViewBackgroundColor</key><integer>${0xff161638}</integer>`,
    );
  });
});

describe('the Android project', () => {
  const readAndroidFile = (relativePath) =>
    readGeneratedFile(`android/app/src/main/${relativePath}`);

  it('has the package name app.hanasa', () => {
    expect(readGeneratedFile('android/app/build.gradle')).toContain("applicationId 'app.hanasa'");
  });

  it('blocks every permission in its manifest but the network and vibration', () => {
    const requestedPermissionPattern =
      /(?<=android\.permission\.)\w+(?="(?![^>]*tools:node="remove"))/g;

    expect(readAndroidFile('AndroidManifest.xml').match(requestedPermissionPattern)).toEqual([
      'INTERNET',
      'VIBRATE',
    ]);
  });

  it.each([
    'android:allowBackup="true"',
    'android:fullBackupContent="@xml/full_backup_content"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
  ])('sets %s', (attribute) => {
    expect(readAndroidFile('AndroidManifest.xml')).toContain(attribute);
  });

  it('includes the databases in a cloud backup only when it is encrypted', () => {
    expect(readAndroidFile('res/xml/data_extraction_rules.xml')).toContain(
      '<cloud-backup disableIfNoEncryptionCapabilities="true"><include domain="file" path="SQLite" />',
    );
  });

  it('includes the databases in a phone-to-phone transfer', () => {
    expect(readAndroidFile('res/xml/data_extraction_rules.xml')).toContain(
      '<device-transfer><include domain="file" path="SQLite" />',
    );
  });

  it.each(['clientSideEncryption', 'deviceToDeviceTransfer'])(
    'includes the databases before Android 12 when the transport has %s',
    (flag) => {
      expect(readAndroidFile('res/xml/full_backup_content.xml')).toContain(
        `<include domain="file" path="SQLite" requireFlags="${flag}" />`,
      );
    },
  );

  it.each(['splashscreen_background', 'activityBackground'])('has a navy %s', (colorName) => {
    expect(readAndroidFile('res/values/colors.xml')).toContain(
      `<color name="${colorName}">#161638</color>`,
    );
  });

  it('uses the primary colour in system dialogs', () => {
    expect(readAndroidFile('res/values/styles.xml')).toContain(
      '<item name="colorAccent">@color/colorPrimary</item>',
    );
  });

  it('has an adaptive icon with a monochrome form', () => {
    expect(
      readAndroidFile('res/mipmap-anydpi-v26/ic_launcher.xml').match(
        /(?<=@mipmap\/ic_launcher_)\w+/g,
      ),
    ).toEqual(['background', 'foreground', 'monochrome']);
  });

  it('declares English and Japanese', () => {
    expect(readAndroidFile('res/xml/locales_config.xml')).toContain(
      '<locale android:name="en"/><locale android:name="ja"/>',
    );
  });

  it('embeds four weights of Manrope', () => {
    expect(readAndroidFile('res/font/xml_manrope.xml').match(/(?<=fontWeight=")\d+/g)).toEqual([
      '500',
      '600',
      '700',
      '800',
    ]);
  });
});
