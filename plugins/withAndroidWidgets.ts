import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const PACKAGE = 'expo.modules.paywidget';

function receiver(
  name: string,
  actions: string[],
): Required<Pick<Receiver, '$' | 'intent-filter'>> {
  return {
    $: { 'android:name': `${PACKAGE}.${name}`, 'android:exported': 'false' },
    'intent-filter': [{ action: actions.map((action) => ({ $: { 'android:name': action } })) }],
  };
}

type Receiver = NonNullable<AndroidConfig.Manifest.ManifestApplication['receiver']>[number];

/** `info` names both its description file and its title in the widget picker. */
function widget(name: string, info: string): Receiver & { 'meta-data': object[] } {
  const plain = receiver(name, ['android.appwidget.action.APPWIDGET_UPDATE']);
  const titled = { ...plain.$, 'android:label': `@string/${info}` };
  return {
    ...plain,
    $: titled,
    'meta-data': [
      { $: { 'android:name': 'android.appwidget.provider', 'android:resource': `@xml/${info}` } },
    ],
  };
}

const RECEIVERS: Receiver[] = [
  widget('SmallPayWidget', 'pay_widget_small'),
  widget('MediumPayWidget', 'pay_widget_medium'),
  receiver(
    'PayWidgetClock',
    ['BOOT_COMPLETED', 'TIME_SET', 'TIMEZONE_CHANGED', 'MY_PACKAGE_REPLACED'].map(
      (action) => `android.intent.action.${action}`,
    ),
  ),
];

/** Declares the receivers of modules/pay-widget. */
const withAndroidWidgets: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Permissions.ensurePermission(
      mod.modResults,
      'android.permission.RECEIVE_BOOT_COMPLETED',
    );
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = (application.receiver ?? []).filter(
      ({ $ }) => !$['android:name'].startsWith(PACKAGE),
    );
    application.receiver = [...others, ...RECEIVERS];
    return mod;
  });

export default withAndroidWidgets;
