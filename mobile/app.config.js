import { withEntitlementsPlist } from 'expo/config-plugins.js';

const prompts = (camera, gallery) => ({
  ios: { NSCameraUsageDescription: camera, NSPhotoLibraryUsageDescription: gallery },
});

// iOS shows these itself, before any of the app's translations are loaded.
const locales = {
  en: prompts(
    'The camera takes the checklist, reference and issue photos.',
    'Choose reference and issue photos from your library.',
  ),
  es: prompts(
    'La cámara toma las fotos de la lista, de referencia y de incidencias.',
    'Elige fotos de referencia y de incidencias de tu fototeca.',
  ),
  fr: prompts(
    'L’appareil photo sert à prendre les photos de la liste, de référence et des problèmes.',
    'Choisissez des photos de référence et de problèmes dans votre photothèque.',
  ),
  de: prompts(
    'Mit der Kamera werden Fotos für Checklisten, Referenzen und Mängel aufgenommen.',
    'Referenzfotos und Fotos von Mängeln lassen sich aus der Mediathek wählen.',
  ),
  it: prompts(
    'La fotocamera scatta le foto della checklist, di riferimento e dei problemi.',
    'Scegli dalla libreria le foto di riferimento e dei problemi.',
  ),
  pt: prompts(
    'A câmera tira as fotos da checklist, de referência e dos problemas.',
    'Escolha fotos de referência e de problemas da sua galeria.',
  ),
};

// Notifications are local. expo-notifications asks for remote ones, which a free Apple account lacks.
const withoutRemotePush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** Adds to app.json what differs from one build to the next. See docs/phones.md. */
export default ({ config }) => {
  const { APP_ID, SERVER_URL, SENTRY_DSN } = process.env;
  return {
    ...config,
    locales,
    // The first plugin has the last word.
    plugins: [withoutRemotePush, ...config.plugins],
    ios: {
      ...config.ios,
      bundleIdentifier: APP_ID || config.ios.bundleIdentifier,
      infoPlist: { ...locales.en.ios, CFBundleAllowMixedLocalizations: true },
    },
    android: { ...config.android, package: APP_ID || config.android.package },
    extra: { serverUrl: SERVER_URL || undefined, sentryDsn: SENTRY_DSN || undefined },
  };
};
