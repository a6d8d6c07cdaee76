import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after, before, describe, test } from 'node:test';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { buildSnapshot } from '@/services/widget/snapshot';
import { NOON, planOf, SALARIED, savedData } from '@/tests/support/samples';

const scratch = mkdtempSync(join(tmpdir(), 'chagok-'));
after(() => rmSync(scratch, { recursive: true }));

const env = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  CI: '1',
  APP_ID: 'com.example.check',
  APPLE_TEAM_ID: 'ABCDE12345',
};
const expo = (cwd, ...args) =>
  execFileSync(process.execPath, [resolve('node_modules/expo/bin/cli'), ...args], {
    cwd,
    env,
    encoding: 'utf8',
  });
const filesIn = (folder, ending) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith(ending))
    .map((name) => join(folder, name));
const snapshot = buildSnapshot(savedData(SALARIED).profile, planOf(SALARIED), Date.parse(NOON));

describe('expo prebuild', () => {
  // In a copy, so that a developer's own ios/ and android/ stay as they are.
  const project = join(scratch, 'project');
  const read = (path) => readFileSync(join(project, path), 'utf8');
  before(() => {
    for (const path of [
      'package.json',
      'app.config.ts',
      'assets',
      'modules',
      'plugins',
      'targets',
    ]) {
      cpSync(path, join(project, path), { recursive: true });
    }
    symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
    expo(project, 'prebuild', '--no-install', '--clean');
  });

  test('iOS has the widget target, in one App Group with the app', () => {
    const xcode = read('ios/Chagok.xcodeproj/project.pbxproj');
    assert.match(xcode, /com\.apple\.product-type\.app-extension/);
    assert.match(xcode, /PRODUCT_BUNDLE_IDENTIFIER = "?com\.example\.check\.widget/);
    assert.match(read('ios/Chagok/Chagok.entitlements'), /group\.com\.example\.check</);
    assert.match(
      read('ios/.targets/ChagokWidget/generated.entitlements'),
      /group\.com\.example\.check</,
    );
  });

  test('iOS runs on tablets and in landscape, with no push entitlement', () => {
    assert.match(read('ios/Chagok.xcodeproj/project.pbxproj'), /TARGETED_DEVICE_FAMILY = "1,2"/);
    assert.match(
      read('ios/Chagok/Info.plist'),
      /UISupportedInterfaceOrientations<\/key>\s*<array>[^]*?LandscapeLeft[^]*?~ipad/,
    );
    assert.doesNotMatch(read('ios/Chagok/Chagok.entitlements'), /aps-environment/);
  });

  test('iOS uses the scene life cycle', () =>
    assert.match(
      read('ios/Chagok/Info.plist'),
      /UIApplicationSceneManifest[^]*UISceneDelegateClassName/,
    ));

  test('each Android widget has its own name in both languages, and a preview', () => {
    const resource = (path) => read(`modules/pay-widget/android/src/main/res/${path}.xml`);
    const names = ['pay_widget_small', 'pay_widget_medium'].flatMap((widget) => {
      assert.ok(
        read('android/app/src/main/AndroidManifest.xml').includes(
          `android:label="@string/${widget}"`,
        ),
      );
      assert.ok(resource(`xml/${widget}`).includes(`android:previewLayout="@layout/${widget}"`));
      return ['values', 'values-ko'].map(
        (folder) => resource(`${folder}/strings`).match(`"${widget}">(.+)<`)[1],
      );
    });
    assert.equal(new Set(names).size, 4);
  });

  test('Android declares receivers that exist, rotates freely and backs nothing up', () => {
    const manifest = read('android/app/src/main/AndroidManifest.xml');
    const kotlin = filesIn('modules', '.kt')
      .map((file) => readFileSync(file, 'utf8'))
      .join('\n');
    for (const name of ['SmallPayWidget', 'MediumPayWidget', 'PayWidgetClock']) {
      assert.ok(manifest.includes(`<receiver android:name="expo.modules.paywidget.${name}"`), name);
      assert.ok(kotlin.includes(`class ${name} `), name);
    }
    assert.match(manifest, /android:screenOrientation="unspecified"/);
    assert.match(manifest, /android:allowBackup="false"/);
    assert.match(manifest, /android:dataExtractionRules="@xml\/no_data_extraction"/);
    assert.match(read('android/app/src/main/res/xml/no_data_extraction.xml'), /<device-transfer>/);
    assert.match(manifest, /SYSTEM_ALERT_WINDOW" tools:node="remove"/);
  });

  test('the widget module autolinks on both platforms', () => {
    for (const platform of ['apple', 'android']) {
      const linker = resolve('node_modules/expo/bin/autolinking');
      const linked = execFileSync(process.execPath, [
        linker,
        'resolve',
        '--platform',
        platform,
        '--json',
      ]);
      assert.match(String(linked), /PayWidgetModule/);
    }
  });
});

test('both phone bundles export', () => {
  const output = join('.cache', 'phone-bundles');
  // The Hermes compiler has no build for Linux on Arm.
  const bytecode = !(process.platform === 'linux' && process.arch === 'arm64');
  expo(
    '.',
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--output-dir',
    output,
    ...(bytecode ? [] : ['--no-bytecode']),
  );
  assert.equal(filesIn(output, bytecode ? '.hbc' : '.js').length, 2);
});

describe('the Swift', () => {
  registerDynamicLanguage({ swift });
  const tree = (file) => parse('swift', readFileSync(file, 'utf8')).root();

  for (const file of [...filesIn('targets', '.swift'), ...filesIn('modules', '.swift')]) {
    test(`${file} parses`, () =>
      assert.deepEqual(
        tree(file)
          .findAll({ rule: { kind: 'ERROR' } })
          .map((node) => node.text()),
        [],
      ));
  }

  test('decodes exactly the fields of the snapshot, with their types', () => {
    const source = tree('targets/widget/Snapshot.swift').text();
    const accepts = (type, value) => {
      if (type.endsWith('?')) return value === null || accepts(type.slice(0, -1), value);
      if (type.startsWith('[')) return value.every((each) => accepts(type.slice(1, -1), each));
      if (type === 'Int') return Number.isInteger(value);
      if (type === 'Double') return typeof value === 'number';
      if (type === 'String') return typeof value === 'string';
      const body = source.split(`struct ${type}: Decodable {`)[1].split('}')[0];
      const fields = [...body.matchAll(/let (\w+): (\S+)/g)];
      assert.deepEqual(fields.map(([, name]) => name).sort(), Object.keys(value).sort());
      return fields.every(([, name, fieldType]) => accepts(fieldType, value[name]));
    };
    assert.ok(accepts('Snapshot', JSON.parse(JSON.stringify(snapshot))));
  });
});

test('the Kotlin names only snapshot fields and resources that exist', () => {
  const text = (ending) =>
    filesIn('modules', ending)
      .map((file) => `${file}\n${readFileSync(file, 'utf8')}`)
      .join('\n');
  const [kotlin, resources] = [text('.kt'), text('.xml')];
  const json = JSON.stringify(snapshot);
  const fields = [...kotlin.matchAll(/\.(?:get[A-Z]\w+|isNull)\("(\w+)"\)/g)].map(
    ([, name]) => name,
  );
  const ids = [...kotlin.matchAll(/(?<!\.)\bR\.\w+\.(\w+)/g)].map(([, name]) => name);
  assert.ok(fields.length > 10 && ids.length > 10);
  assert.deepEqual(
    fields.filter((name) => !json.includes(`"${name}":`)),
    [],
  );
  assert.deepEqual(
    ids.filter((name) => !new RegExp(`\\b${name}\\b`).test(resources)),
    [],
  );
});
